// The target of call notifications. The call is an overlay, so this route has no screen either.
export { default } from './+not-found';
