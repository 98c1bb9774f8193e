import type { LabelTopicName } from '@home-safety/domain';

export interface LabelsRoutes {
  FindLabel: { medicineId: string };
  LabelTopic: { medicineId: string; topic: LabelTopicName };
}
