// npm runs this after an install in a clone, and before it packs one.
import { markInstalled } from './tools.js';
import { ensureWebBuild } from './webBuild.js';

ensureWebBuild();
markInstalled();
