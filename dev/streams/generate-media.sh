#!/bin/sh
# Regenerates media/ with ffmpeg: a 12 s loop of a sunrise over water, and a plucked drone.
set -eu
cd "$(dirname "$0")/media"

# Four strings, plucked in turn every 1.5 s.
pluck() { echo "exp(-mod(t+6-$2,6))*(1-exp(-60*mod(t+6-$2,6)))*(sin(2*PI*$1*t)+0.4*sin(4*PI*$1*t))"; }
audio="aevalsrc='0.12*($(pluck 196 0)+$(pluck 262 1.5)+$(pluck 330 3)+$(pluck 131 4.5))':s=24000:d=12"

# Returns one colour channel from its values at the zenith, the horizon, the sun and the water.
shade() {
  distance="hypot(X-240,Y-150-14*cos(T*PI/6))"
  sun="max(clip(38-$distance,0,1),0.55*exp(-$distance/70))"
  glitter="0.75*exp(-pow((X-240)/(30+(Y-180)*0.7),2))*(0.55+0.45*sin(sqrt(Y-180)*7-T*PI))"
  echo "if(lt(Y,180),lerp(lerp($1,$2,Y/180),$3,$sun),lerp($4,$2,$glitter))"
}
video="color=s=480x270:r=15:d=12,format=gbrp,geq=r='$(shade 44 232 255 22)':g='$(shade 54 120 222 32)':b='$(shade 108 70 150 56)'"

encode() { ffmpeg -loglevel error -y "$@"; }
encode -f lavfi -i "$video" -f lavfi -i "$audio" -pix_fmt yuv420p -c:v libx264 -profile:v main -bf 0 \
  -crf 27 -g 30 -sc_threshold 0 -c:a aac -b:a 20k -movflags +faststart tv.mp4
encode -i tv.mp4 -map 0 -c copy -f segment -segment_time 2 -segment_time_delta 0.1 -segment_format mpegts tv-%d.mpegts
encode -i tv.mp4 -map 0:a -c copy -f segment -segment_times 2,4,6,8,10 -segment_format mpegts radio-%d.mpegts
encode -f lavfi -i "$audio" -b:a 32k -write_xing 0 -id3v2_version 0 radio.mp3
