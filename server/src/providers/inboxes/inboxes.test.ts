import { describeContracts } from '../../../test/inboxes/contracts';
import { startSandboxRig } from '../../../test/inboxes/sandbox-rig';

describeContracts(startSandboxRig);
