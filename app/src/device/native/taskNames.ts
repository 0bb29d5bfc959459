// SosForegroundService.kt and PushConnectionService.kt start the Headless JS tasks by these names.
export const SOS_TASK_NAME = 'GatefoldSos';
export const PUSH_CONNECTION_TASK_NAME = 'GatefoldPushConnection';
