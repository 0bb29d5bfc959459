import { createContext, useContext } from 'react';
import type { AppModule, MenuGroupKey } from '@apptypes/appModule';
import type { EntryScreenName } from '@apptypes/navigation';
import type { TranslationKey } from '@i18n/types';
import type { IconName } from '@theme/icons';

export type NavigationEntry = {
  screen: EntryScreenName;
  titleKey: TranslationKey;
  icon: IconName;
  module?: AppModule;
};

/** The module registry, and the entries of it that the member may open. */
export type AppModules = {
  modules: readonly AppModule[];
  tabs: NavigationEntry[];
  tiles: NavigationEntry[];
  menuGroups: { key: MenuGroupKey; entries: NavigationEntry[] }[];
};

/** A context, because the registry imports the screens that read it. */
export const AppModulesContext = createContext<AppModules>({
  modules: [],
  tabs: [],
  tiles: [],
  menuGroups: [],
});

export function useAppModules(): AppModules {
  return useContext(AppModulesContext);
}
