import { launch } from './launch';
import { offerModel } from './model/offer';

await launch(process.env);
if (process.env.APP_MODE !== 'live') await offerModel();
