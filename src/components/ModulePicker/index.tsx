// A phone lists the modules itself. A browser's twin of this file may have to use its chooser.
export { ModuleFinder as ModulePicker } from '../ModuleFinder';
