import axios from 'axios';

import { ADMIN_ENVIRONMENT } from '../../dev/backend/settings';

Object.assign(process.env, ADMIN_ENVIRONMENT);

// axios would prefer the environment's XMLHttpRequest, which applies CORS and ignores HTTP agents.
axios.defaults.adapter = ['http', 'fetch'];

globalThis.fetch = globalThis.nodeFetch;
