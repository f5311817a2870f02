// Apart, so that it loads only where there is a client certificate.
export { Agent } from 'undici';
