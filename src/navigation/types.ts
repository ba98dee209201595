import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { JournalDay } from '../store/journal/selectors';

interface TripParams {
  tripId: string;
}

export type TripsStackParams = {
  Trips: undefined;
  TripDetail: TripParams & { messageId?: string };
  Documents: TripParams;
  Checklist: TripParams;
  TripJournal: TripParams;
  Messages: undefined;
  Itinerary: TripParams;
};

export type JournalStackParams = {
  Journal: undefined;
};

export type BusStackParams = {
  Bus: (TripParams & { isExpanded?: boolean }) | undefined;
};

export type OffersStackParams = {
  Offers: undefined;
};

export type MoreStackParams = {
  More: undefined;
  Messages: undefined;
  Profile: undefined;
  Help: undefined;
  HelpArticle: { articleId: string };
  DataDeletion: undefined;
};

export type TabParams = {
  TripsTab: NavigatorScreenParams<TripsStackParams> | undefined;
  JournalTab: NavigatorScreenParams<JournalStackParams> | undefined;
  BusTab: NavigatorScreenParams<BusStackParams> | undefined;
  OffersTab: NavigatorScreenParams<OffersStackParams> | undefined;
  MoreTab: NavigatorScreenParams<MoreStackParams> | undefined;
};

/** Screens of the root stack cover the tab bar. */
export type RootStackParams = {
  SignIn: undefined;
  CreateAccount: { email: string };
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LinkBooking: undefined;
  VerifyBooker: TripParams;
  DocumentViewer: { documentId: string };
  Emergency: TripParams;
  JournalEntry: JournalDay;
  PhotoViewer: JournalDay & { photoIndex: number };
  RejectedChanges: undefined;
  PoiEditor: TripParams & { poiId?: string };
  OfferDetail: { offerId: string };
  Message: { messageId: string };
  ProfileEditor: undefined;
  JournalBook: TripParams;
};

type AllRouteParams = RootStackParams &
  TabParams &
  TripsStackParams &
  JournalStackParams &
  BusStackParams &
  OffersStackParams &
  MoreStackParams;

export interface ScreenProps<Name extends keyof AllRouteParams> {
  route: RouteProp<AllRouteParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // An action bubbles up from the screen's own stack. A screen of another tab needs nested params.
    interface RootParamList extends AllRouteParams {}
  }
}
