import { MINUTE_MS } from '@gatefold/contract';
import { memo, type ReactElement } from 'react';
import type { HomeSlotProps } from '@apptypes/appModule';
import { DeferredContent, FigureCard, Notice, SectionHeading } from '@components/common';
import { ScreenFrame, ScrollContent } from '@components/layouts';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { useHomeSummary } from '@services/home.service';
import { useAppSelector } from '@store/useAppSelector';
import { AccountHeader } from './AccountHeader';
import { FirstHighlight, OtherHighlights } from './HomeHighlights';
import { ModuleTiles } from './ModuleTiles';

function getDayPeriod(timeMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(timeMs).getHours();
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeFigures({ summary }: HomeSlotProps): ReactElement | null {
  const localization = useLocalization();
  const { navigate } = useAppNavigation();
  const figures = useAppModules()
    .modules.flatMap(module => module.listHomeFigures?.(summary, localization) ?? [])
    .flatMap(figure => (figure ? { ...figure, onPress: () => navigate(...figure.target) } : []));
  if (figures.length === 0) return null;

  return (
    <>
      <SectionHeading title={localization.t('home.rightNow')} />
      <FigureCard figures={figures} />
    </>
  );
}

const StaticSections = memo(function StaticSections(): ReactElement {
  const { modules } = useAppModules();
  return (
    <>
      {modules.map(({ key, HomeHero }) => HomeHero && <HomeHero key={key} />)}
      {modules.map(({ key, HomeNotice }) => HomeNotice && <HomeNotice key={key} />)}
    </>
  );
});

/** With at most this many tiles, a phone shows the first sections under them without scrolling. */
const SHORT_GRID_TILE_COUNT = 9;
const VISIBLE_SECTION_COUNT = 3;

const BottomSections = memo(function BottomSections({ summary }: HomeSlotProps): ReactElement {
  const { modules, tiles } = useAppModules();
  const sections = [
    OtherHighlights,
    HomeFigures,
    ...modules.flatMap(module => module.HomeBottomSection ?? []),
  ].map((Section, index) => <Section key={index} summary={summary} />);
  const visibleCount = tiles.length <= SHORT_GRID_TILE_COUNT ? VISIBLE_SECTION_COUNT : 0;
  return (
    <>
      {sections.slice(0, visibleCount)}
      <DeferredContent>{sections.slice(visibleCount)}</DeferredContent>
    </>
  );
});

/** The SOS button and the tiles need no request, so they show at once and offline. */
export function HomeScreen(): ReactElement {
  const { t, describeError } = useLocalization();
  const { modules } = useAppModules();
  const { data: summary, error, refetch } = useHomeSummary();
  // Offline, the screen's banner is the warning.
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const dayPeriod = getDayPeriod(useCurrentTime(MINUTE_MS));

  const header = (
    <AccountHeader caption={t(`home.greetings.${dayPeriod}`)}>
      {modules.map(
        ({ key, HomeHeaderAction }) =>
          HomeHeaderAction && <HomeHeaderAction key={key} summary={summary} />,
      )}
    </AccountHeader>
  );

  return (
    <ScreenFrame header={header}>
      <ScrollContent refetch={refetch}>
        <StaticSections />
        {error && isOnline && (
          <Notice
            tone="gold"
            message={describeError(error)}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        )}
        {summary &&
          modules.map(
            ({ key, HomeTopSection }) =>
              HomeTopSection && <HomeTopSection key={key} summary={summary} />,
          )}
        {summary && <FirstHighlight summary={summary} />}
        <ModuleTiles summary={summary} />
        {summary && <BottomSections summary={summary} />}
      </ScrollContent>
    </ScreenFrame>
  );
}
