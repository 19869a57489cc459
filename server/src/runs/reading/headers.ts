import { foldText, type ColumnMeaning } from '@tallyrun/contract';

/** Headers without case, accents or punctuation. Where a table has several, the earlier one here wins. */
const HEADERS = {
  address: `deliveryaddress dropoffaddress dropoffstreet1 recipientaddress shippingaddress1
    shippingstreet shippingaddress address addressline1 address1 streetaddress fulladdress
    customeraddress street destination direcciondeentrega direccionentrega direcciondeenvio
    direccion domicilio calle destino lieferadresse adresse anschrift strasse addresses direcciones`,
  houseNumber: 'housenumber houseno streetnumber numerodecalle portal hausnummer',
  secondLine: `addressline2 address2 shippingaddress2 dropoffstreet2 unit apartment flat piso
    pisoypuerta direccion2`,
  postcode: `dropoffpostalcode shippingzip zip zipcode postcode postalcode codigopostal cp plz`,
  town: `dropoffcity recipientcity shippingcity city town citytown ciudad localidad poblacion
    municipio ort stadt`,
  customer: `recipient recipientname shippingname deliverto dropoffname customer customername
    contactname client clientname fullname destinatario cliente nombredelcliente kunde name nombre`,
  phone: `recipientphone shippingphone dropoffphone customerphone phone phoneno phonenumber mobile
    tel telephone telefono movil celular telefon`,
  amount: `amounttocollect cod codamount cashondelivery tocollect collect amountdue importeacobrar
    acobrar contrareembolso contrarreembolso reembolso nachnahme paymentamount amount importe monto
    betrag total ordertotal totalamount importetotal cash price precio`,
  paymentStatus: 'financialstatus paymentstatus estadodelpago estadodepago',
  fee: 'courierfee driverfee fee tarifadelrepartidor tarifa comision',
  items: `items taskdetails itemdescription itemdesc lineitemname goodsname item product products
    goods description articulos articulo productos producto descripcion packages bultos`,
  quantity: 'lineitemquantity quantity qty unidades cantidad',
  note: `note notes recipientnotes instructions specialinstruction specialinstructions deliverynotes
    comments comment nota notas observaciones instrucciones comentarios`,
  reference: `ref reference orderref ordernumber orderno orderid dono merchantorderid invoice
    trackingno referencia numerodepedido nopedido pedido factura`,
  lat: 'dropofflat lat latitude latitud',
  lng: 'dropofflng lng lon long longitude longitud',
} satisfies Record<Exclude<ColumnMeaning, 'ignored'>, string>;

const KNOWN = new Map(
  Object.entries(HEADERS).flatMap(([meaning, headers]) =>
    headers.split(/\s+/).map((key, rank) => [key, { meaning: meaning as ColumnMeaning, rank }]),
  ),
);

// As in "Amount (EUR)" and "Amount EUR".
const UNIT = /[([][^()[\]]*[)\]]$|[ _][A-Z]{3}$/;

function keyOf(title: string): string {
  const fold = (text: string) => foldText(text).replaceAll(' ', '');
  return KNOWN.has(fold(title)) ? fold(title) : fold(title.replace(UNIT, ''));
}

export const meaningOfHeader = (title: string) => KNOWN.get(keyOf(title))?.meaning;

/** Gives each meaning to one column at most. */
export function meaningsOfHeader(header: string[]): ColumnMeaning[] {
  const keys = header.map(keyOf);
  const meanings = header.map((): ColumnMeaning => 'ignored');
  const candidates = keys.flatMap((key, column) => {
    const known = KNOWN.get(key);
    return known ? { ...known, column } : [];
  });
  for (const { meaning, column } of candidates.sort((a, b) => a.rank - b.rank)) {
    if (!meanings.includes(meaning)) meanings[column] = meaning;
  }

  // Beside a recipient, a shop's "Name" is the name of the order: #1001.
  const name = keys.indexOf('name');
  if (meanings[name] === 'ignored' && !meanings.includes('reference')) meanings[name] = 'reference';

  // A bare "No." is a house number only where it follows the street.
  const afterStreet = meanings.indexOf('address') + 1;
  if (afterStreet > 0 && /^(no|nr|num|number|numero)$/.test(keys[afterStreet] ?? '')) {
    meanings[afterStreet] = 'houseNumber';
  }
  return meanings;
}
