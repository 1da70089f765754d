export type RestNotifier = object;
