import { createLazyComponent } from '../components/layout/lazyComponent';

export const AccountScreen = createLazyComponent(
  async () => (await import('../screens/AccountScreen')).AccountScreen,
);

export const ActivityScreen = createLazyComponent(
  async () => (await import('../screens/ActivityScreen')).ActivityScreen,
);

export const CreateBusinessScreen = createLazyComponent(
  async () => (await import('../screens/CreateBusinessScreen')).CreateBusinessScreen,
);

export const DocumentViewerScreen = createLazyComponent(
  async () => (await import('../screens/DocumentViewerScreen')).DocumentViewerScreen,
);

export const EditPagesScreen = createLazyComponent(
  async () => (await import('../screens/EditPagesScreen')).EditPagesScreen,
);

export const EmailLinkScreen = createLazyComponent(
  async () => (await import('../screens/EmailLinkScreen')).EmailLinkScreen,
);

export const ExportScreen = createLazyComponent(
  async () => (await import('../screens/ExportScreen')).ExportScreen,
);

export const HistoryScreen = createLazyComponent(
  async () => (await import('../screens/HistoryScreen')).HistoryScreen,
);

export const ReviewBasketScreen = createLazyComponent(
  async () => (await import('../screens/ReviewBasketScreen')).ReviewBasketScreen,
);

export const ReviewScanScreen = createLazyComponent(
  async () => (await import('../screens/ReviewScanScreen')).ReviewScanScreen,
);

export const ScanScreen = createLazyComponent(
  async () => (await import('../screens/ScanScreen')).ScanScreen,
);

export const SearchScreen = createLazyComponent(
  async () => (await import('../screens/SearchScreen')).SearchScreen,
);

export const SentScreen = createLazyComponent(
  async () => (await import('../screens/SentScreen')).SentScreen,
);

export const SignUpScreen = createLazyComponent(
  async () => (await import('../screens/SignUpScreen')).SignUpScreen,
);

export const SortScreen = createLazyComponent(
  async () => (await import('../screens/SortScreen')).SortScreen,
);

export const TrashScreen = createLazyComponent(
  async () => (await import('../screens/TrashScreen')).TrashScreen,
);

export const InviteScreen = createLazyComponent(
  async () => (await import('../screens/InviteScreen')).InviteScreen,
);

export const MemberJoinScreen = createLazyComponent(
  async () => (await import('../screens/MemberJoinScreen')).MemberJoinScreen,
);

export const OnboardingJoinScreen = createLazyComponent(
  async () => (await import('../screens/OnboardingJoinScreen')).OnboardingJoinScreen,
);

export const SignedOutJoinScreen = createLazyComponent(
  async () => (await import('../screens/SignedOutJoinScreen')).SignedOutJoinScreen,
);

export const DevicesScreen = createLazyComponent(
  async () => (await import('../screens/DevicesScreen')).DevicesScreen,
);

export const MemberScreen = createLazyComponent(
  async () => (await import('../screens/MemberScreen')).MemberScreen,
);

export const TeamScreen = createLazyComponent(
  async () => (await import('../screens/TeamScreen')).TeamScreen,
);

export const ImportScreen = createLazyComponent(
  async () => (await import('../screens/ImportScreen')).ImportScreen,
);

export const SignInScreen = createLazyComponent(
  async () => (await import('../screens/SignInScreen')).SignInScreen,
);

export const DrawerScreen = createLazyComponent(
  async () => (await import('../screens/DrawerScreen')).DrawerScreen,
);

export const FolderScreen = createLazyComponent(
  async () => (await import('../screens/FolderScreen')).FolderScreen,
);

export const FilingBasketScreen = createLazyComponent(
  async () => (await import('../screens/FilingBasketScreen')).FilingBasketScreen,
);
