export { isNewAccount, recentMoves } from './moves';
export { auditUserRead } from './reads';
export type {
  FoundRecord,
  RecordFinder,
  RiskSign,
  TimelineEvent,
  TimelineSource,
  WantedRecords,
} from './registries';
export { risksOf } from './risk';
