import {palette} from './palette';

/** The color pairs of badges, banners and toasts. */
export const tones = {
    success: {background: palette.primaryTint, foreground: palette.primary},
    neutral: {
        background: palette.neutralTint,
        foreground: palette.secondaryText
    },
    warning: {background: palette.warningTint, foreground: palette.warningText},
    error: {background: palette.errorTint, foreground: palette.error}
};
