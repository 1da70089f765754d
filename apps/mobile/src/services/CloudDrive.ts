export type CloudDrive = object;
