/** The sandbox and the journeys name their stand-in in the page that they serve. */
export const labelServiceOverride = document.querySelector<HTMLMetaElement>(
  'meta[name="label-service"]',
)?.content;
