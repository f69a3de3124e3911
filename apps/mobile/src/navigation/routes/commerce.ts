import { links } from '@lcs/contracts/links';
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
  NewJob: { screen: NewJobScreen, linking: links.newJob.pattern },
  MyJobs: { screen: MyJobsScreen, linking: links.myJobs.pattern },
  JobDetail: { screen: JobDetailScreen, linking: links.job.pattern },
  JobApplicants: { screen: ApplicantsScreen, linking: links.jobApplicants.pattern },
  NewListing: { screen: NewListingScreen, linking: links.newListing.pattern },
  MyListings: { screen: MyListingsScreen, linking: links.myListings.pattern },
  ListingDetail: { screen: ListingDetailScreen, linking: links.listing.pattern },
  Projects: { screen: ProjectsScreen, linking: links.projects.pattern },
  NewProject: { screen: NewProjectScreen, linking: links.newProject.pattern },
  MyProjects: { screen: MyProjectsScreen, linking: links.myProjects.pattern },
  Holdings: { screen: HoldingsScreen, linking: links.holdings.pattern },
  ProjectDetail: { screen: ProjectDetailScreen, linking: links.project.pattern },
};
