import roboto from '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2';

// Where words break depends on the font, so the app is drawn in Android's on every machine.
// It takes the first name in the web build's list of system fonts.
document.fonts.add(new FontFace('-apple-system', roboto, { weight: '100 900' }));
