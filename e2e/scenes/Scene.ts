import type { PackServer } from '../../dev/packServer';
import type { AppPage } from '../support/AppPage';

/** Takes a blank page to one state of one screen. */
export type Scene = (app: AppPage, packServer: PackServer) => Promise<void>;
