import { describeContracts } from '../../../test/inboxes/contracts';
import { startServicesRig } from '../../../test/inboxes/services/services-rig';

describeContracts(startServicesRig);
