const onHeader = { onHeader: '#FFFFFF', headerButton: 'rgba(255, 255, 255, 0.2)' };

export const palettes = {
  light: {
    ...onHeader,
    scheme: 'light',
    canvas: '#F4F2FA',
    surface: '#FFFFFF',
    text: '#1F2937',
    muted: '#696F7D',
    border: '#E5E7EB',
    fieldBorder: '#848DA0',
    primary: '#2C7B76',
    onPrimary: '#FFFFFF',
    accent: '#79669A',
    success: '#0B7F59',
    warning: '#9B6306',
    error: '#DD1313',
    info: '#0E65F4',
    tints: {
      primary: '#EBF8F7',
      accent: '#F4F2FA',
      muted: '#F8F9FB',
      success: '#ECFDF5',
      warning: '#FFFBEB',
      error: '#FEF2F2',
      info: '#EFF6FF',
    },
    highlight: '#FDE68A',
    scrim: 'rgba(0, 0, 0, 0.5)',
    headerGradient: ['#2C7B76', '#79669A'],
    buttonGradient: ['#2C7B76', '#1B5E5A'],
    cardShadow: '0 8px 24px rgba(79, 70, 229, 0.08)',
  },
  dark: {
    ...onHeader,
    scheme: 'dark',
    canvas: '#0F172A',
    surface: '#1E293B',
    text: '#F8FAFC',
    muted: '#CBD5E1',
    border: '#334155',
    fieldBorder: '#5A7396',
    primary: '#5FCDC5',
    onPrimary: '#0F172A',
    accent: '#A599C1',
    success: '#10B981',
    warning: '#F59E0B',
    error: '#F15D5D',
    info: '#4C8DF7',
    tints: {
      primary: '#173640',
      accent: '#292A45',
      muted: '#273449',
      success: '#0D2B2B',
      warning: '#2E2618',
      error: '#301A26',
      info: '#142442',
    },
    highlight: '#78500A',
    scrim: 'rgba(0, 0, 0, 0.65)',
    headerGradient: ['#1F5F5B', '#574877'],
    buttonGradient: ['#5FCDC5', '#40B5AD'],
    cardShadow: '0 8px 24px rgba(0, 0, 0, 0.2)',
  },
};

/** Over the live picture, in either theme. */
export const cameraColors = {
  ground: '#000000',
  dim: 'rgba(0, 0, 0, 0.5)',
  control: 'rgba(39, 39, 42, 0.85)',
  onControl: '#FFFFFF',
  found: '#5FCDC5',
};

/** The colours that the law gives the plate and the register label. */
export const markingColors = {
  plate: '#18181B',
  engraving: '#E4E4E7',
  label: '#FFFFFF',
  labelBand: '#93C5FD',
  labelInk: '#000000',
};
