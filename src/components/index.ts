export * from './art/Dish';
export * from './art/DishArt';
export * from './art/dishes';
export * from './art/dishForCuisine';
export * from './art/Mark';
export * from './art/Photo';
export * from './art/pickBySeed';
export * from './art/Scrim';

export * from './basics/Card';
export * from './basics/Divider';
export * from './basics/Gradient';
export * from './basics/Icon';
export * from './basics/Row';
export * from './basics/Stack';
export * from './basics/Text';
export * from './basics/useAnnouncement';

export * from './content/Avatar';
export { avatarColorOf } from './content/avatarColorOf';
export * from './content/Badge';
export * from './content/CodeBoxes';
export * from './content/Faces';
export * from './content/FirstFew';
export * from './content/IconCircle';
export * from './content/ListRow';
export * from './content/Notice';
export * from './content/Pill';
export * from './content/ProgressBar';
export * from './content/SectionHeader';
export * from './content/Stars';

export * from './controls/Button';
export * from './controls/Chip';
export * from './controls/ChipGroup';
export * from './controls/IconButton';
export * from './controls/Segmented';
export * from './controls/TopTabs';
export * from './controls/Touchable';
export * from './controls/useSinglePress';

export * from './forms/Checkbox';
export * from './forms/FieldError';
export * from './forms/FormField';
export * from './forms/Slider';
export * from './forms/Stepper';
export * from './forms/SwitchRow';
export * from './forms/TextField';

export * from './frames/AskFirst';
export * from './frames/Dialog';
export * from './frames/GradientHeader';
export * from './frames/Header';
export * from './frames/LightStatusBar';
export * from './frames/MenuSheet';
export * from './frames/PhotoScreen';
export * from './frames/RequestDialog';
export * from './frames/Screen';
export * from './frames/Sheet';

export * from './motion/Appear';
export * from './motion/Confetti';
export * from './motion/useGlide';

export * from './states/EmptyState';
export * from './states/Loaded';
export * from './states/OfflineBanner';
export * from './states/ProblemNotice';
export * from './states/Skeleton';
export * from './states/SkeletonCard';
export * from './states/SkeletonRows';
export * from './states/toast';
export * from './states/ToastHost';
