import {generateKeyPairSync, sign, X509Certificate} from 'node:crypto';
import {KJUR} from 'jsrsasign';

const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

function issue(
  name: string,
  ext: object[],
  issuer?: {name: string; key: string},
) {
  const {publicKey, privateKey: key} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.key ?? key,
  }).getPEM();
  return {name, key, der: new X509Certificate(pem).raw};
}

const encode = (part: object) =>
  Buffer.from(JSON.stringify(part)).toString('base64url');

/** A home-made chain in the form of Apple's, which signs transactions. */
export function createAppStore() {
  const authority = {extname: 'basicConstraints', cA: true};
  const mark = (extname: string) => ({extname, extn: '0500'});
  const root = issue('Test root', [authority]);
  const intermediate = issue(
    'Test intermediate',
    [authority, mark(INTERMEDIATE_MARK)],
    root,
  );
  const leaf = issue('Test leaf', [mark(LEAF_MARK)], intermediate);
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    sign(transaction: object): string {
      const signed = `${encode({alg: 'ES256', x5c})}.${encode(transaction)}`;
      const signature = sign('sha256', Buffer.from(signed), {
        key: leaf.key,
        dsaEncoding: 'ieee-p1363',
      });
      return `${signed}.${signature.toString('base64url')}`;
    },
    unsigned: (transaction: object) =>
      `${encode({alg: 'none'})}.${encode(transaction)}.`,
  };
}
