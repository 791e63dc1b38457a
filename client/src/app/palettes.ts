// Apart from the theme, since the web build reads them for the page that shows before the app.

export const lightPalette = {
  colors: {
    primary: '#1F3A8A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E4EAFB',
    inversePrimary: '#B3C5FF',
    background: '#F3F4F8',
    surface: '#FFFFFF',
    surfaceVariant: '#E5E7EF',
    onSurface: '#171A24',
    onSurfaceVariant: '#4A4F60',
    inverseSurface: '#272B38',
    outline: '#767C8F',
    outlineVariant: '#D8DBE6',
    error: '#A8201A',
    backdrop: 'rgba(13, 17, 32, 0.55)',
  },
  tones: {
    info: {background: '#E0E7FC', foreground: '#172D70'},
    success: {background: '#D9F2E1', foreground: '#0E4D2A'},
    warning: {background: '#FDEFC8', foreground: '#5C4100'},
    error: {background: '#FCE1DE', foreground: '#85160F'},
    neutral: {background: '#E5E7EF', foreground: '#343948'},
  },
};

export const darkPalette = {
  colors: {
    primary: '#B3C5FF',
    onPrimary: '#0E2160',
    primaryContainer: '#232F55',
    inversePrimary: '#1F3A8A',
    background: '#0F1219',
    surface: '#1A1E29',
    surfaceVariant: '#2B3040',
    onSurface: '#E7E9F2',
    onSurfaceVariant: '#B4B9CB',
    inverseSurface: '#E7E9F2',
    outline: '#868CA1',
    outlineVariant: '#323849',
    error: '#FFB4AB',
    backdrop: 'rgba(0, 0, 0, 0.75)',
  },
  tones: {
    info: {background: '#222F58', foreground: '#D5DFFF'},
    success: {background: '#153B27', foreground: '#B9EFCB'},
    warning: {background: '#43340C', foreground: '#FBE2A0'},
    error: {background: '#511C18', foreground: '#FFD7D2'},
    neutral: {background: '#2B3040', foreground: '#D7DAE6'},
  },
};
