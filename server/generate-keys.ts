import { generateKeyPairSync } from 'node:crypto';

import { exportPublicKey } from './purchases/entitlement-token';

const { privateKey } = generateKeyPairSync('ed25519');
const privateKeyDer = privateKey.export({ format: 'der', type: 'pkcs8' });

console.log('# For the server. Keep it secret and back it up.');
console.log(`ENTITLEMENT_PRIVATE_KEY=${privateKeyDer.toString('base64')}`);
console.log('# For the app build.');
console.log(`EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY=${exportPublicKey(privateKey)}`);
