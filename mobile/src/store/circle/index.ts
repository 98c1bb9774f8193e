export type { Problem } from '../../api/problem';
export * from './actions';
export * from './hooks';
export { viewCircle } from './marksSlice';
export { joinCircle, leaveCircle, refreshCircles, removePerson, setLocationSharing } from './people';
export { cancelWaiting, retryWaiting, sendOrWait } from './queue';
export { inCircle, type Outcome, receiveCopy, takeTicket } from './receiving';
export * from './selectors';
export type { Waiting, WaitingOf } from './waitingSlice';
