import { buildReceiptHtml } from '@/screens/common/receipts/receiptHtml'

import { buildReceipt } from '../../../support/buildReceipt'

it.each(['locationName', 'dispenserLabel', 'armLabel', 'accountName', 'fillerName', 'voidedByName', 'voidReason'])(
  'escapes markup in %s',
  (field) => {
    const html = buildReceiptHtml(buildReceipt({ [field]: '<b>Ọ̀yọ́</b> & "Sons"' }), { code: 'NGN', exponent: 2 })

    expect(html).toContain('&lt;b&gt;Ọ̀yọ́&lt;/b&gt; &amp; &quot;Sons&quot;')
  },
)
