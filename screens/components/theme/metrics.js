export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {sm: 8, md: 12, lg: 20, pill: 999};

export const sizes = {
    touchTarget: 64,
    primaryTouchTarget: 76,
    // The padding that lets a list scroll clear of a floating button.
    floatingActionClearance: 96,
    icon: 24,
    largeIcon: 28,
    contentWidth: 720,
    dialogWidth: 440,
    sheetWidth: 600
};

export const opacities = {pressed: 0.7, disabled: 0.45};
