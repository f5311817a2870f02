import type { Feature } from '../../feature';
import { addDemoContacts } from './demo-contacts.service';
import { deleteRecipientsOf } from './recipients.repository';
import { recipientRoutes } from './recipients.routes';

export const recipientsFeature: Feature = {
  routes: recipientRoutes,
  on: {
    'demo.member.created': (deps, db, { member }) => addDemoContacts(deps, db, member),
    'member.erased': (_deps, db, { userId }) => deleteRecipientsOf(db, userId),
  },
};
