import { ensureInstalled } from './tools.js';

ensureInstalled();
