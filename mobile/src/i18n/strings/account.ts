export const accountStrings = {
  'app.name': 'Home Safety',
  'app.notMedical':
    'This app helps with wellness and staying organized. It is not a medical device. In an emergency, call {number}.',
  'emergency.noDialer.title': 'Call {number}',
  'emergency.noDialer.message': "This device can't make calls. Use a phone to call {number}.",

  'problem.unreachable': "We couldn't connect. Check your internet connection, then try again.",
  'problem.failed': 'Something went wrong on our side. Please try again in a few minutes.',

  'signIn.welcome': 'Welcome. Sign in to begin.',
  'signIn.email': 'Email',
  'signIn.password': 'Password',
  'signIn.showPassword': 'Show password',
  'signIn.hidePassword': 'Hide password',
  'signIn.submit': 'Sign in',
  'signIn.noPlan': "Your plan isn't active. Please visit the website to set it up.",
  'signIn.ended': 'Please sign in again. Everything on this phone is still here.',
  'signIn.doses': "See today's doses",
  'signIn.deleted': 'You asked us to delete your data on {day}. This account is locked.',
  'signIn.deletedNoDate': 'You asked us to delete your data. This account is locked.',
  'signIn.website': 'No account yet, or forgot your password? Visit our website: {site}',
  'signIn.switch.title': 'Sign out {name} on this phone?',
  'signIn.switch.confirm': 'Sign out {name}',

  'signOut.action': 'Sign out',
  'signOut.title': 'Sign out?',
  'signOut.cancel': 'Stay signed in',
  'signOut.reminders': 'Medicine reminders will stop on this phone.',
  'signOut.password': 'You will need your password to sign in again.',
  'signOut.unsent':
    'Some changes have not been sent yet. They will be sent the next time this account signs in on this phone.',

  'home.morning': 'Good morning, {name}',
  'home.afternoon': 'Good afternoon, {name}',
  'home.evening': 'Good evening, {name}',

  'sync.sent': 'Everything is saved and sent.',
  'sync.checking': 'Checking for updates…',
  'sync.sending': 'Your changes are saved on this phone. Sending…',
  'sync.waiting': "Your changes are saved on this phone. We'll send them when we can connect.",
  'sync.waitingForPlan':
    'Your changes are saved on this phone. They will be sent when your own plan is active.',
  'sync.offline': "You're offline. Everything is saved.",
  'sync.notUpdated': "Everything is saved. We couldn't check for updates just now.",
  'sync.refused': 'Saved on this phone, but not sent',

  'trouble.saveFailed.title': "That wasn't saved",
  'trouble.saveFailed.message':
    'This phone may be full. Free up some space, then try again. What you saved before is safe.',
  'trouble.readFailed.title': "We couldn't open that",
  'trouble.readFailed.message': "Nothing was erased. We'll try again now.",
  'trouble.damaged.title': 'Some saved information was damaged',
  'trouble.damaged.message':
    "We'll bring back your records from your account when we can connect. Then please check your medicines, your settings and your latest changes.",
  'trouble.launch.title': "We couldn't open your information",
  'trouble.launch.message':
    'Nothing was erased. Please try again. If this keeps happening, restart your phone.',
  'trouble.slow.title': 'Opening your information…',
  'trouble.slow.message': 'This is taking longer than usual. Please wait a moment.',
  'trouble.slow.otherTab': 'If Home Safety is open in another tab, close that one.',
  'trouble.crash.title': 'Something went wrong',
  'trouble.crash.message': 'What you saved is safe.',
  'trouble.crash.action': 'Go to Home',

  'settings.title': 'Settings',
  'settings.display': 'Text, sound and units',
  'settings.textBoost': 'Larger text',
  'settings.reminderSound': 'Reminder sound',
  'settings.units': 'Weight is shown in',
  'settings.units.lb': 'Pounds',
  'settings.units.kg': 'Kilograms',
  'settings.safety': 'In an emergency',
  'settings.emergencyNumber': 'Emergency number',
  'settings.account': 'Your account',

  'emergencyNumber.field': 'Number to call',
  'emergencyNumber.hint': "The number for this phone's region is {number}.",
  'emergencyNumber.reset': 'Use {number}',

  'deletion.title': 'Request data deletion',
  'deletion.now': 'Right away',
  'deletion.now.detail':
    'Your account locks. Your records leave this phone, and medicine reminders stop. Your circle can no longer see anything you shared.',
  'deletion.later': 'After 30 days',
  'deletion.later.detail':
    'Everything is erased for good. Until then, the people who run this service can cancel your request.',
  'deletion.offline': "You're offline. Connect to the internet to request deletion.",
  'deletion.action': 'Delete my data',
  'deletion.confirm.title': 'Delete all your data?',
  'deletion.confirm.message': 'You will be signed out, and your medicine reminders will stop.',
  'deletion.confirm.yes': 'Yes, delete it',
  'deletion.confirm.no': 'Keep my data',
} as const;
