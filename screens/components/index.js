export {default as ActionTile} from './ActionTile';
export {default as AppText} from './AppText';
export {default as Badge} from './Badge';
export {default as Banner} from './Banner';
export {default as Button} from './Button';
export {default as CancellableProgress} from './CancellableProgress';
export {default as Card} from './Card';
export {default as DetailList} from './DetailList';
export {default as Divider} from './Divider';
export {default as EmptyState} from './EmptyState';
export {default as FailureState} from './FailureState';
export {default as FieldIllustration} from './FieldIllustration';
export {default as Icon} from './Icon';
export {default as IconButton} from './IconButton';
export {default as ListRow} from './ListRow';
export {default as LoadingState} from './LoadingState';
export {default as MapScreen} from './MapScreen';
export {default as Metric} from './Metric';
export {default as ProgressBar} from './ProgressBar';
export {default as Screen} from './Screen';
export {default as SectionHeading} from './SectionHeading';
export {default as ShapeThumbnail} from './ShapeThumbnail';
export {
    default as StatusBadge,
    getBadgeStatus,
    JOB_STATUSES
} from './StatusBadge';
export {default as StatusLine} from './StatusLine';
export {default as Touchable} from './Touchable';
export {TabBarPositionContext} from './useScreenInsets';
export {default as CheckboxRow} from './forms/CheckboxRow';
export {default as DateField} from './forms/DateField';
export {default as FormField} from './forms/FormField';
export {default as FormRow} from './forms/FormRow';
export {default as FormTextField} from './forms/FormTextField';
export {default as SearchField} from './forms/SearchField';
export {default as SegmentedControl} from './forms/SegmentedControl';
export {default as SelectField} from './forms/SelectField';
export {default as SuggestionList} from './forms/SuggestionList';
export {default as SwitchRow} from './forms/SwitchRow';
export {default as TextField} from './forms/TextField';
export {default as WidthField} from './forms/WidthField';
export {default as BottomSheet} from './overlays/BottomSheet';
export {default as Dialog} from './overlays/Dialog';
export {default as ToastHost} from './overlays/ToastHost';
export {default as UnsavedChangesDialog} from './overlays/UnsavedChangesDialog';
export {showToast} from './overlays/showToast';
export {useToastMargins} from './overlays/toastMargins';
export * from './theme';
