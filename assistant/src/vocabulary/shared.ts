import type { Words } from './tags';

/** Signs, codes and names that are the same in every language. */
export const SHARED_WORDS: Words = {
  currency: {
    sign: '$, 💲',
    USD: 'usd, us$, u$s, u$d, u$, usd$, $us, 💵',
    MXN: 'mxn, mx$, mxp',
    BRL: 'brl, r$',
    COP: 'cop, col$',
    VES: 'ves',
    BOB: 'bob',
    ARS: 'ars, ar$',
    foreign:
      '€, £, ¥, eur, gbp, cad, clp, btc, bitcoin, bitcoins, eth, ethereum, usdt, usdc, sats, crypto, cripto',
  },
  to: '→, ➡, 👉, >',
  and: '&, +',
  math: '%, *, ×',
  label: '#',
  money: '💸, 💰',
  qr: 'qr, qrs, qr code, qrcode, q r',
  message: 'whatsapp, sms, telegram',
  email: 'email, emails, e mail, e mails, mail, mails, gmail',
  yes: '👍',
  place: `méxico, brasil, brazil, colombia, venezuela, bolivia, argentina, chile, perú, ecuador, uruguay, paraguay, paraguai, panamá, cuba, guatemala, honduras, canadá, españa, spain, espanha, portugal, europa, europe, china, india, japan, japón, japão, france, francia, frança, italia, italy, germany, england, uk,
    usa, eeuu, eua, estados unidos, united states, the states, miami, orlando, new york, nueva york, nova york, nyc, los angeles, chicago, houston, texas, california, florida, london, londres, paris, madrid, barcelona, lisboa, roma, rome, tokyo, tokio,
    cdmx, guadalajara, monterrey, cancún, oaxaca, puebla, tijuana, mérida, tulum, acapulco, querétaro, bogotá, medellín, cali, cartagena, barranquilla, santa marta, san andrés, bucaramanga, cúcuta, caracas, maracaibo, valencia, barquisimeto, los roques,
    la paz, el alto, santa cruz, cochabamba, sucre, uyuni, tarija, oruro, potosí, buenos aires, córdoba, mendoza, bariloche, mar del plata, salta, ushuaia, iguazú, lima, cusco, quito, montevideo,
    são paulo, sampa, sp, rio, rio de janeiro, rj, bh, belo horizonte, brasília, recife, fortaleza, curitiba, porto alegre, floripa, florianópolis, manaus, natal, maceió, gramado, bahia`,
  filler: `siri, hey siri, ok google`,
};
