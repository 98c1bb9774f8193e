import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Settings } from '../../backend/settings';
import { readWearableSettings } from '../../backend/wearables/settings';
import { createOpenFdaStandIn } from '../../e2e/stand-ins/openFda';
import { wearableStandIns, wearableStandInSettings } from '../../e2e/stand-ins/wearables';
import { LOOPBACK } from '../lib/ports';
import { Problem } from '../lib/problem';
import type { Cleanup } from '../lib/cleanup';

/** Serves openFDA and the wearables on a free port. Returns the settings that lead there. */
export async function startStandIns(
  cleanup: Cleanup,
  labelsFile?: string,
): Promise<Pick<Settings, 'labelsUrl' | 'wearables'>> {
  if (labelsFile && !existsSync(labelsFile)) {
    throw new Problem(`LABELS_FILE names ${labelsFile}, which does not exist. Correct it or leave it unset.`);
  }
  const listener = express()
    .use('/openfda', createOpenFdaStandIn({ labelsFile }))
    .use('/wearables', wearableStandIns().app)
    .listen(0, LOOPBACK);
  await once(listener, 'listening');
  cleanup.add(() => listener.close().closeAllConnections());
  const url = `http://${LOOPBACK}:${(listener.address() as AddressInfo).port}`;
  return {
    labelsUrl: `${url}/openfda`,
    wearables: readWearableSettings(wearableStandInSettings(`${url}/wearables`)),
  };
}
