export * from './BottomSheet';
export * from './ConfirmationSheet';
export * from './FilterSheet';
export * from './FormSheet';
export * from './OptionSheet';
export * from './DiscardGuard';
