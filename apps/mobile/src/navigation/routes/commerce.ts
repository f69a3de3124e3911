import { ApplicantsScreen } from '../../screens/jobs/ApplicantsScreen';
import { JobDetailScreen } from '../../screens/jobs/JobDetailScreen';
import { MyJobsScreen } from '../../screens/jobs/MyJobsScreen';
import { NewJobScreen } from '../../screens/jobs/NewJobScreen';
import { ListingDetailScreen } from '../../screens/market/ListingDetailScreen';
import { MyListingsScreen } from '../../screens/market/MyListingsScreen';
import { NewListingScreen } from '../../screens/market/NewListingScreen';
import { HoldingsScreen } from '../../screens/projects/HoldingsScreen';
import { NewProjectScreen } from '../../screens/projects/NewProjectScreen';
import { ProjectDetailScreen } from '../../screens/projects/ProjectDetailScreen';
import { MyProjectsScreen, ProjectsScreen } from '../../screens/projects/ProjectsScreen';

export const commerceScreens = {
  NewJob: { screen: NewJobScreen, linking: 'jobs/new' },
  MyJobs: { screen: MyJobsScreen, linking: 'jobs/mine' },
  JobDetail: { screen: JobDetailScreen, linking: 'jobs/:id' },
  JobApplicants: { screen: ApplicantsScreen, linking: 'jobs/:id/applicants' },
  NewListing: { screen: NewListingScreen, linking: 'market/new' },
  MyListings: { screen: MyListingsScreen, linking: 'market/mine' },
  ListingDetail: { screen: ListingDetailScreen, linking: 'market/:id' },
  Projects: { screen: ProjectsScreen, linking: 'projects' },
  NewProject: { screen: NewProjectScreen, linking: 'projects/new' },
  MyProjects: { screen: MyProjectsScreen, linking: 'projects/mine' },
  Holdings: { screen: HoldingsScreen, linking: 'projects/holdings' },
  ProjectDetail: { screen: ProjectDetailScreen, linking: 'projects/:id' },
};
