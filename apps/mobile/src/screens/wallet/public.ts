export { BalanceCard } from './BalanceCard';
export { Balances } from './Balances';
export { RecentTransactions } from './RecentTransactions';
