const CRIMSON = new URL('../../node_modules/@expo-google-fonts/crimson-text/', import.meta.url);

/** The files of the fonts that the app embeds in its documents. */
export const FONT_FILES = {
  regular: new URL('400Regular/CrimsonText_400Regular.ttf', CRIMSON),
  bold: new URL('600SemiBold/CrimsonText_600SemiBold.ttf', CRIMSON),
  smallCaps: new URL('../../mobile/assets/fonts/MateSC-Regular.ttf', import.meta.url),
};
