export const photosStrings = {
  'photos.take': 'Take a photo',
  'photos.retake': 'Take a new photo',
  'photos.choose': 'Choose a photo',
  'photos.remove': 'Remove photo',
  'photos.remove.title': 'Remove this photo?',
  'photos.remove.message': '"{name}" will be deleted, also for anyone you shared it with.',
  'photos.remove.cancel': 'Keep it',
  'photos.replace.title': 'Replace this photo?',
  'photos.replace.message':
    'Once you have a new one, this one will be deleted, also for anyone you shared it with.',
  'photos.replace.confirm': 'Replace it',
  'photos.saving': 'Getting the photo…',
  'photos.loading': 'Loading the photo…',
  'photos.waiting': 'Saved on this phone.',
  'photos.refused': 'This photo is only on this phone. {message}',
  'photos.offline': "You can see this photo when you're back online.",
  'photos.missing': 'This photo is not here. It was removed, or it has not been sent yet.',
  'photos.failed': 'The photo did not load.',
  'photos.larger': 'Show larger',
  'photos.sideBySide': 'Show side by side',
  'photos.camera.title': 'Use the camera?',
  'photos.camera.why': 'Your phone will ask first. The camera is used only when you choose to take a photo.',
  'photos.camera.allow': 'Continue to camera',
  'photos.camera.settings': 'Open phone settings',
  'photos.problem.refused':
    'The camera is off for this app. You can choose a photo you have, or go on without one.',
  'photos.problem.unavailable':
    'The camera or your photos did not open. Try again, or go on without a photo.',
  'photos.problem.notImage': 'That file is not a photo we can open. Choose another one.',
  'photos.problem.tooLarge': 'That file is too large. Choose a photo under {megabytes} MB.',
  'photos.problem.notSaved':
    'The photo could not be saved. Your phone may be full. Free some space and try again.',
} as const;
