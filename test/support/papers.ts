// Papers that clean-up tends to spoil, drawn in points and photographed square on.
import { createCanvas } from "@napi-rs/canvas";

import { A4 } from "@/constants/limits";
import "@/dev/samples/sheet";

const WORDS = "Received 1,250 rupees for the second term, पावती क्रमांक 4827 किंमत";

function write(pen, color, top, lines, size = 11, left = 50, text = WORDS) {
  pen.fillStyle = color;
  pen.font = `${size}px Body`;
  for (let line = 0; line < lines; line++) pen.fillText(text, left, top + 1.7 * size * line);
}

function fill(pen, color, { x, y, w, h }) {
  pen.fillStyle = color;
  pen.fillRect(x, y, w, h);
}

function oval(pen, color, x, y, across, down) {
  pen.fillStyle = color;
  pen.beginPath();
  pen.ellipse(x, y, across, down, 0, 0, 7);
  pen.fill();
}

/** A passport photo on a white ground, so that nothing fences the face off from the paper. */
function drawFace(pen, x, y) {
  const skin = pen.createRadialGradient(x - 8, y - 8, 4, x, y, 42);
  skin.addColorStop(0, "#E8B894");
  skin.addColorStop(1, "#A8704C");
  fill(pen, "white", { x: x - 50, y: y - 58, w: 100, h: 128 });
  oval(pen, "#30508A", x, y + 55, 46, 15);
  oval(pen, "#201814", x, y - 12, 34, 38);
  oval(pen, skin, x, y + 2, 29, 38);
  for (const side of [-11, 11]) oval(pen, "#402818", x + side, y - 6, 5, 2.5);
  oval(pen, "#A04848", x, y + 22, 9, 3);
}

export const PLACES = {
  band: { x: 0, y: 0, w: 595, h: 70 },
  print: { x: 50, y: 95, w: 340, h: 110 },
  red: { x: 50, y: 225, w: 340, h: 40 },
  box: { x: 40, y: 330, w: 515, h: 130 },
  dark: { x: 60, y: 490, w: 150, h: 110 },
  cheek: { x: 272, y: 550, w: 10, h: 8 },
  stamp: { x: 410, y: 500, w: 100, h: 100 },
  blank: { x: 20, y: 690, w: 555, h: 140 },
};

export const PAPERS = {
  letter: (pen) => write(pen, "#16161D", 70, 38),

  form(pen) {
    fill(pen, "#909090", PLACES.band);
    write(pen, "white", 45, 1, 26, 50, "District Office");
    write(pen, "#16161D", 108, 6);
    write(pen, "#D01C28", 238, 2);
    write(pen, "#10904C", 285, 2);
    fill(pen, "#FFE9A8", PLACES.box);
    write(pen, "#16161D", 355, 6);
    fill(pen, "#181818", PLACES.dark);
    drawFace(pen, 290, 545);
    oval(pen, "#2447C5", 460, 550, 48, 48);
    oval(pen, "white", 460, 550, 45, 45);
    write(pen, "#2447C5", 558, 1, 26, 430, "PAID");
    write(pen, "#16161D", 592, 3, 11, 380, "Signed by the head clerk");
  },

  cover(pen) {
    fill(pen, "#2850A0", { x: 0, y: 0, w: 600, h: 850 });
    write(pen, "white", 200, 5, 15);
  },

  pencil(pen) {
    for (let y = 72; y < 820; y += 23.8) fill(pen, "#A9C4E8", { x: 0, y, w: 595, h: 0.6 });
    write(pen, "#16161D", 46, 1, 14);
    write(pen, "#8C8C90", 70, 12, 14);
    write(pen, "#C4C4C6", 355.6, 12, 14);
  },

  thermal(pen) {
    const fading = pen.createLinearGradient(50, 0, 520, 0);
    fading.addColorStop(0, "#77727E");
    fading.addColorStop(1, "#D2CFD4");
    write(pen, fading, 70, 28, 15);
  },

  marksheet(pen) {
    pen.transform(0, 1, -1, 0, A4.width, 0);
    fill(pen, "#CFF0CC", { x: 25, y: 25, w: 792, h: 545 });
    pen.strokeStyle = "#96C8A0";
    pen.lineWidth = 0.5;
    for (let y = 35; y < 560; y += 4) {
      pen.beginPath();
      for (let x = 25; x < 818; x += 3) pen.lineTo(x, y + 7 * Math.sin(x / 14 + y / 9));
      pen.stroke();
    }
    write(pen, "#8A1420", 80, 1, 20);
    write(pen, "#16161D", 130, 26, 9);
    drawFace(pen, 720, 170);
  },
};

/** A JPEG of the paper under a tinted lamp, with a shadow over its right half, blur and grain. */
export function shoot(paper, { width = 595, lamp = "#E6D2A4", shadow = 0.5, grain = 4 } = {}) {
  const flat = createCanvas(width, Math.round((width * A4.height) / A4.width));
  const photo = createCanvas(flat.width, flat.height);
  const [press, pen] = [flat.getContext("2d"), photo.getContext("2d")];
  press.scale(width / A4.width, width / A4.width);
  fill(press, "white", { x: 0, y: 0, w: 600, h: 850 });
  paper(press);

  pen.drawImage(flat, 0, 0);
  pen.filter = `blur(${width / 2400}px)`;
  pen.drawImage(flat, 0, 0);
  pen.filter = "none";
  const hand = pen.createLinearGradient(0.55 * width, 0, 0.62 * width, 0.01 * width);
  hand.addColorStop(0, "rgba(0, 0, 0, 0)");
  hand.addColorStop(1, `rgba(0, 0, 0, ${shadow})`);
  pen.globalCompositeOperation = "multiply";
  for (const light of [lamp, hand]) fill(pen, light, { x: 0, y: 0, w: width, h: photo.height });

  const pixels = pen.getImageData(0, 0, width, photo.height);
  const { data } = pixels;
  for (let at = 0, seed = 1; at < data.length; at += 4) {
    seed = (seed * 48271) % 2147483647;
    const noise = grain * (seed / 2 ** 30 - 1);
    for (let channel = at; channel < at + 3; channel++) data[channel] += noise;
  }
  pen.putImageData(pixels, 0, 0);
  return photo.encodeSync("jpeg", 88);
}
