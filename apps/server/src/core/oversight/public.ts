export { isNewAccount, recentMoves } from './moves';
export type {
  FoundRecord,
  RecordFinder,
  RiskSign,
  TimelineEvent,
  TimelineSource,
  WantedRecords,
} from './registries';
export { risksOf } from './risk';
