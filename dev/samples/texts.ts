// The words on the sample pages. Tabs set a table's columns.
import type { Sheet } from "./sheet";

export const INVOICE: Sheet = {
  heading: "Sample Stationery Mart",
  stamp: "PAID",
  lines: [
    "Tax invoice number 4821",
    "Date: 12 March 2026",
    "GSTIN 27SAMPLE1234F1Z5",
    "",
    "Item\tQuantity\tAmount",
    "Ruled notebooks\t10\t600.00",
    "Blue ball pens\t20\t200.00",
    "Printer paper\t1\t350.00",
    "Stamp pad\t2\t100.00",
    "",
    "Total amount\t\t1,250.00",
    "",
    "Please keep this invoice for your records.",
    "Goods can be exchanged within seven days.",
    "Thank you for shopping with us.",
  ],
};

export const NOTICE: Sheet = {
  heading: "ग्रामपंचायत कार्यालय",
  stamp: "नमुना",
  lines: [
    "जाहीर सूचना",
    "",
    "सर्व नागरिकांना कळविण्यात येते की पुढील सोमवारी",
    "सकाळी दहा वाजता शाळेच्या सभागृहात ग्रामसभा होईल.",
    "या सभेत पाणी पुरवठा आणि रस्ते दुरुस्ती यावर चर्चा होईल.",
    "महिला बचत गटांनी आपले अर्ज वेळेत जमा करावेत.",
    "",
    "अर्जात जमिनीचे क्षेत्र आणि किंमत स्पष्ट लिहावी.",
    "प्रत्येक घरात या सूचनेची एक प्रत दिली जाईल.",
    "कर भरल्याची पावती सोबत आणावी.",
    "",
    "सर्वांनी वेळेवर उपस्थित राहावे ही विनंती.",
  ],
};

export const LETTER: Sheet = {
  heading: "प्रार्थना पत्र",
  lines: [
    "सेवा में,",
    "प्रधानाचार्य महोदय,",
    "",
    "विषय: छात्रवृत्ति के लिए प्रमाण पत्र",
    "",
    "निवेदन है कि मुझे भारत सरकार की छात्रवृत्ति योजना",
    "के लिए आवेदन करना है। इसके लिए विद्यालय का",
    "प्रमाण पत्र और पिछले वर्ष की अंक सूची आवश्यक है।",
    "मैंने हिंदी और गणित में अच्छे अंक प्राप्त किए हैं।",
    "कृपया इस सप्ताह प्रमाण पत्र देने की कृपा करें।",
    "",
    "धन्यवाद।",
  ],
};

/** ISO/IEC 7810's ID-1 card, in points. */
const CARD = { width: 243, height: 153 };

export const CARD_FRONT: Sheet = {
  size: CARD,
  heading: "Sample Library Card",
  lines: ["Member number 20417", "Valid until March 2028"],
};

export const CARD_BACK: Sheet = {
  size: CARD,
  heading: "Reading room rules",
  lines: ["Return books in two weeks.", "Show this card at the door."],
};
