import { ADMIN_ENVIRONMENT } from '../../dev/backend/settings';

Object.assign(process.env, ADMIN_ENVIRONMENT);
