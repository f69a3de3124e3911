import { links } from '@lcs/contracts/links';
import { ApplicantsScreen } from '../../screens/jobs/ApplicantsScreen';
import { JobDetailScreen } from '../../screens/jobs/JobDetailScreen';
import { MyJobsScreen } from '../../screens/jobs/MyJobsScreen';
import { EditJobScreen, NewJobScreen } from '../../screens/jobs/jobScreens';
import { ListingDetailScreen } from '../../screens/market/ListingDetailScreen';
import { MyListingsScreen } from '../../screens/market/MyListingsScreen';
import { EditListingScreen, NewListingScreen } from '../../screens/market/listingScreens';
import { HoldingsScreen } from '../../screens/projects/HoldingsScreen';
import { EditProjectScreen, NewProjectScreen } from '../../screens/projects/proposalScreens';
import { ProjectDetailScreen } from '../../screens/projects/ProjectDetailScreen';
import { MyProjectsScreen, ProjectsScreen } from '../../screens/projects/ProjectsScreen';

export const commerceScreens = {
  NewJob: { screen: NewJobScreen, linking: links.newJob.pattern },
  EditJob: { screen: EditJobScreen, linking: links.editJob.pattern },
  MyJobs: { screen: MyJobsScreen, linking: links.myJobs.pattern },
  JobDetail: { screen: JobDetailScreen, linking: links.job.pattern },
  JobApplicants: { screen: ApplicantsScreen, linking: links.jobApplicants.pattern },
  NewListing: { screen: NewListingScreen, linking: links.newListing.pattern },
  EditListing: { screen: EditListingScreen, linking: links.editListing.pattern },
  MyListings: { screen: MyListingsScreen, linking: links.myListings.pattern },
  ListingDetail: { screen: ListingDetailScreen, linking: links.listing.pattern },
  Projects: { screen: ProjectsScreen, linking: links.projects.pattern },
  NewProject: { screen: NewProjectScreen, linking: links.newProject.pattern },
  EditProject: { screen: EditProjectScreen, linking: links.editProject.pattern },
  MyProjects: { screen: MyProjectsScreen, linking: links.myProjects.pattern },
  Holdings: { screen: HoldingsScreen, linking: links.holdings.pattern },
  ProjectDetail: { screen: ProjectDetailScreen, linking: links.project.pattern },
};
