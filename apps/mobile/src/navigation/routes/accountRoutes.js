import { AccountDeletionScreen } from '../../screens/AccountDeletion/AccountDeletionScreen';
import { CompanyScreen } from '../../screens/Company/CompanyScreen';
import { CompanyFormScreen } from '../../screens/CompanyForm/CompanyFormScreen';
import { TeamMemberScreen } from '../../screens/TeamMember/TeamMemberScreen';
import { UserProfileScreen } from '../../screens/UserProfile/UserProfileScreen';

export const accountRoutes = [
  { name: 'Company', component: CompanyScreen, titleKey: 'company.title' },
  { name: 'CompanyForm', component: CompanyFormScreen, titleKey: 'company.editTitle' },
  { name: 'TeamMember', component: TeamMemberScreen, titleKey: 'teamMember.title' },
  { name: 'UserProfile', component: UserProfileScreen, titleKey: 'profile.title' },
  { name: 'AccountDeletion', component: AccountDeletionScreen, titleKey: 'accountDeletion.title' },
];
