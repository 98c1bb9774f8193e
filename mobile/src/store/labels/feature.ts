import { eraseSharedPdfs } from '../../device/printing';
import type { StoreFeature } from '../types';

export const labelsFeature: StoreFeature = {
  erase: () => () => Promise.resolve().then(eraseSharedPdfs),
};
