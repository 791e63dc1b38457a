// A gateway module for Kannel's sendsms interface, and the example to copy for any other gateway.
// docs/texts.md has its settings.
import {readFileSync} from 'node:fs';

/** The ids that the state was given on registering: `{"entity": "…", "signIn.en": "…", …}`. */
const dltIds =
  process.env.KANNEL_DLT_IDS && JSON.parse(readFileSync(process.env.KANNEL_DLT_IDS, 'utf8'));

// What the 7-bit alphabet has of ASCII. Kannel would send anything else as question marks.
const sevenBit = /^[ -_a-~]*$/;
const ucs2 = '2';
const gatewayTimeout = 504;

export default async function send({mobile, text, template, language}, {url, token, signal}) {
  const address = new URL(url);
  const query = address.searchParams;
  if (token) query.set('password', token);
  query.set('to', `91${mobile}`);
  query.set('text', text);
  query.set('charset', 'UTF-8');
  if (!sevenBit.test(text)) query.set('coding', ucs2);

  if (dltIds) {
    const key = `${template}.${language}`;
    // Kannel would accept it, and the carrier drop it.
    if (!dltIds[key]) return {accepted: false, detail: `KANNEL_DLT_IDS has no ${key}`};
    const fields = new URLSearchParams({PE_ID: dltIds.entity, TEMPLATE_ID: dltIds[key]});
    query.set('meta-data', `?smpp?${fields}`);
  }

  const response = await fetch(address, {redirect: 'manual', signal});
  const {status} = response;
  const accepted = status === gatewayTimeout ? undefined : status === 202;
  return {accepted, status, detail: (await response.text()).trim()};
}
