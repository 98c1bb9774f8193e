import { readFileSync } from 'node:fs';
import { SAMPLE_LABEL_RECORDS } from '@home-safety/domain/src/samples/labelRecords';
import cors from 'cors';
import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import { answerLabelQuery, TOO_MANY } from './answer';
import type { LabelRecord } from './search';

interface StandInOptions {
  /** Real records to serve beside the samples, one JSON object a line. */
  labelsFile?: string;
  requestsPerMinute?: number;
}

export function readLabelsFile(path: string): LabelRecord[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line) as LabelRecord);
}

export function createOpenFdaStandIn({ labelsFile, requestsPerMinute = 240 }: StandInOptions): Express {
  const records = [...SAMPLE_LABEL_RECORDS, ...(labelsFile ? readLabelsFile(labelsFile) : [])];
  return express()
    .use(cors(), rateLimit({ windowMs: 60_000, limit: requestsPerMinute, message: TOO_MANY.json }))
    .get('/drug/label.json', (request, response) => {
      const { status, json } = answerLabelQuery(
        records,
        new URL(request.url, 'http://stand-in').searchParams,
      );
      response.status(status).json(json);
    });
}
