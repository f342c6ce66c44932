export type TabRoutes = {
  Library: undefined;
  Settings: undefined;
};

/** Player and Edit take no parameters: both show the item that the playback store has open. */
export type RootRoutes = {
  Tabs: undefined;
  Player: undefined;
  Edit: undefined;
};
