import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Place } from '~/contract';
import type { TimelineSession } from '~/features/planner';
import type { UpgradeReason } from '~/features/plus';
import type { EpochDay } from '~/lib/time';

export interface TimelineParams {
  markId: string;
  /** A planned session to open at, in place of now. */
  session?: TimelineSession;
}

export type MarksRoutes = {
  MarkList: undefined;
  AddMark: { place?: Place } | undefined;
  EditMark: { markId: string };
  MarksOnMap: undefined;
  Timeline: TimelineParams;
};

export type PlannerRoutes = {
  PlannerHome: undefined;
  CompareMarks: { day: EpochDay };
  Timeline: TimelineParams;
};

export type SpeciesRoutes = {
  SpeciesList: undefined;
  SpeciesDetail: { speciesId: string };
  Coverage: undefined;
};

export type SettingsRoutes = {
  SettingsHome: undefined;
  Coverage: undefined;
};

export type SectionRoutes = {
  Marks: NavigatorScreenParams<MarksRoutes> | undefined;
  Planner: NavigatorScreenParams<PlannerRoutes> | undefined;
  Species: NavigatorScreenParams<SpeciesRoutes> | undefined;
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export type RootRoutes = {
  Sections: NavigatorScreenParams<SectionRoutes> | undefined;
  Upgrade: { reason?: UpgradeReason };
  Share: { markId: string; day: EpochDay; plannedDay?: EpochDay };
};
