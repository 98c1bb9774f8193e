// Imported before the app is registered: the phone may start this code with no screen at all.
import { notifier } from '../device/notifier';
import { currentStore } from '../store/appStore';
import { handleNotice } from '../store/reminders';
import { runInBackground } from './backgroundRun';
import { scheduleBackgroundRun } from './backgroundSchedule';

notifier.listen(async (event) => (await currentStore()).dispatch(handleNotice(event)));
scheduleBackgroundRun(runInBackground);
