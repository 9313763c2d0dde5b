import { TransferScreen } from './TransferScreen';

export const TRANSFER_ROUTES = [{ name: 'Transfer', component: TransferScreen }];
