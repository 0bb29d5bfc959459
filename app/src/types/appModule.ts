import type { HomeSummary, Notification, Permission, Topic } from '@gatefold/contract';
import type { ComponentType } from 'react';
import type { Localization } from '@i18n/createLocalization';
import type { TranslationKey } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import type { EntryScreenName, ScreenName, ScreenProps, ScreenTarget } from './navigation';

export type MenuGroupKey = 'services' | 'security' | 'administration' | 'account';

export type ScreenDefinition<Name extends ScreenName = ScreenName> = {
  component: ComponentType<ScreenProps<Name>>;
  /** The URL path in a browser and in a `gatefold://` link. Every parameter is a string. */
  path: string;
  /** `user`: anyone signed in. A list: an active member with any of them, or every active member if empty. */
  access: 'user' | readonly Permission[];
  allowsExpiredSession?: true;
};

export type HomeSlotProps = { summary: HomeSummary };

/** Something that waits for the member. Home shows the first as its gold card. */
export type HomeHighlight = {
  icon: IconName;
  title: string;
  subtitle?: string;
  target: ScreenTarget;
};

/** A live number for staff. */
export type HomeFigure = {
  label: string;
  value: number | string;
  tone?: Tone;
  target: ScreenTarget;
};

type OptionalItems<Item> = readonly (Item | false | undefined)[];

/** Everything that a module adds to navigation and Home. */
export type AppModule<Params = Record<never, never>> = {
  key: Topic;
  screens: { [Name in keyof Params & ScreenName]: ScreenDefinition<Name> };
  /** The screen that the module's tile, tab and menu row open. `key` must be a permission key. */
  mainScreen?: EntryScreenName;
  menuItems?: readonly {
    screen: EntryScreenName;
    titleKey: TranslationKey;
    icon: IconName;
    group: MenuGroupKey;
  }[];
  /** The red count on the module's tile. */
  getBadgeCount?(summary: HomeSummary): number | undefined;
  listHomeHighlights?(
    summary: HomeSummary,
    localization: Localization,
  ): OptionalItems<HomeHighlight>;
  listHomeFigures?(summary: HomeSummary, localization: Localization): OptionalItems<HomeFigure>;
  /** At the end of Home's header. */
  HomeHeaderAction?: ComponentType<Partial<HomeSlotProps>>;
  /** First on Home, also offline and with an expired session. */
  HomeHero?: ComponentType;
  /** Under the hero. It does not wait for the summary. */
  HomeNotice?: ComponentType;
  /** Above the tiles. */
  HomeTopSection?: ComponentType<HomeSlotProps>;
  /** Under the tiles and figures. */
  HomeBottomSection?: ComponentType<HomeSlotProps>;
  /** Mounted above every screen of a signed-in user. It positions itself. */
  Overlay?: ComponentType;
  /** An overlay that each modal mounts too. It renders only where `useIsTopLayer` is true. */
  Alarm?: ComponentType;
  /** The screen that a notification of this module opens. */
  resolveNotificationTarget?(notification: Pick<Notification, 'type' | 'recordId'>): ScreenTarget;
};
