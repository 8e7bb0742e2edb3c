import { getCurrency } from "../currencies";

/**
 * The power of ten that makes an example price believable in a currency. It is an order of
 * magnitude, not an exchange rate. A currency that is not listed uses 0.
 */
const CURRENCIES_BY_EXPONENT: readonly (readonly [number, string])[] = [
  [-1, "BHD KWD OMR"],
  [1, "BWP CNY CZK DKK EGP ERN GHS GTQ HKD HNL INR LSL MAD MDL MOP MRU MUR MVR MXN NAD NIO NOK"],
  [1, "PHP SBD SCR SEK SLE SRD SVC SZL THB TJS TRY TWD UAH UYU ZAR ZMW ZWG"],
  [2, "AFN ALL AMD BDT CUP CVE DJF DOP DZD ETB GMD GYD HTG ISK JMD JPY KES KGS KMF KZT LKR LRD"],
  [2, "MKD MZN NPR PKR RSD RUB SYP VUV XAF XOF XPF YER"],
  [3, "AOA ARS BIF CDF CLP COP CRC IQD KHR KPW KRW MGA MMK MNT MWK NGN RWF SDG SOS SSP TZS UGX"],
  [3, "VES"],
  [4, "GNF IDR LAK PYG UZS VND"],
  [5, "IRR LBP"],
];

/**
 * Converts an example price to minor units of `currency`: 250 is $2.50 or ¥250. The factor is a
 * whole power of ten, so nothing is rounded and every sum in a text stays true.
 */
export function scaleExamplePrice(hundredths: number, currency: string): number {
  const exponent = CURRENCIES_BY_EXPONENT.find(([, codes]) => codes.includes(currency))?.[0] ?? 0;
  return hundredths * 10 ** (exponent + getCurrency(currency).fractionDigits - 2);
}
