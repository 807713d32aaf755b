id: sleep
version: 1
revision: 1
title: "Sleep health"
area: mental
access: premium
icon: moon
minutes: 3
scoring: mean
lead: total
purpose: "Six sides of your sleep, from how regular it is to how awake you feel by day, and which one to look after first."
audience: "Any adult."
instructions: "Think of the last month, including days off. If you work shifts or sleep by day, read ‘night’ and ‘morning’ as your main sleep and the time you get up from it."
recallPeriod: "last month"
prompt: "In the last month…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Dimensions of sleep health · Buysse, 2014"
  measures: "Six sides of sleep: regularity, satisfaction, daytime alertness, timing, how easily you sleep, and how much you get."
  origin: "We wrote these questions ourselves, following a framework that treats good sleep as more than the absence of a disorder."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions rather than tested cut-offs."
  limits:
    - "It cannot detect sleep apnoea or any other sleep disorder. See a doctor about loud snoring, gasping in your sleep or dozing off without meaning to."
    - "Shift work, young children, pain and caring for someone can lower these scores whatever your habits."
    - "People differ in how much sleep they need, and our own estimates of it are rough."
  sources:
    - citation: "Buysse (2014). Sleep health: can we define it? Does it matter? Sleep, 37, 9–17."
      url: "https://doi.org/10.5665/sleep.3298"

scales:
  - key: total
    name: "Sleep health"
    description: "How well your sleep is serving you, across all six sides."
    direction: higher-better
    parts: [regularity, satisfaction, alertness, timing, efficiency, duration]
    bands:
      - id: low
        from: 1
        label: "Sleep is a struggle"
        meaning: "Several sides of your sleep have been going badly."
        motifs: [cabin, lantern]
        insight:
          title: "Everything is harder on no sleep"
          body: "The short temper, the lost words and the sense that you are bad at life may all have the same plain cause. Poor sleep gets into every corner of a day. It is seldom a matter of willpower, and even long-standing sleep trouble often improves with the right help."
        action:
          title: "Take a sleep diary to the doctor"
          body: "Each morning, make a rough note of when you went to bed, how long you think you slept and how you feel. Guesses are fine. After two weeks, show a doctor and ask what help there is. Go sooner if you are nodding off in the daytime."
          goal: { title: "Keep a one-line sleep diary", category: body, perWeek: 7 }
      - id: middle
        from: 2.7
        label: "Patchy sleep"
        meaning: "Your sleep works in some ways or on some nights, and falls short on others."
        motifs: [reeds, jetty]
        insight:
          title: "Good enough to ignore"
          body: "Your sleep is seldom bad enough to demand attention, so ‘a bit tired’ may have become your normal. Then a really good night comes along and you remember who you can be. Often just one or two of the six sides are holding the others back."
        action:
          title: "Change one thing for two weeks"
          body: "Find your lowest of the six scores and try its suggestion, leaving everything else as it is. Judge by the fortnight, since single nights vary for no reason. If you can’t choose, begin with half an hour of dim, undemanding time before bed."
          goal: { title: "Wind down for half an hour before bed", category: body, perWeek: 5 }
      - id: high
        from: 3.8
        label: "Sleep serves you well"
        meaning: "Taken as a whole, your sleep has been in good shape."
        motifs: [swans, cabin]
        insight:
          title: "You hardly think about it"
          body: "Ask a good sleeper for their secret and they will usually shrug. Not trying is a large part of it. Some of the patience and clear thinking that you regard as your character is probably being topped up each night without your noticing."
        action:
          title: "After a bad night, change nothing"
          body: "Everyone gets the odd poor night. When yours comes, get up as usual, see some daylight and go to bed at the normal time. Lie-ins and anxious early nights can turn a blip into a pattern, while an ordinary day generally puts it right."
          goal: { title: "Get some daylight after waking", category: body, perWeek: 5 }
  - key: regularity
    name: "Regular hours"
    description: "How similar your sleeping and waking times are from day to day."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Ever-changing sleep hours"
        meaning: "Your sleep and waking times move around a good deal."
        motifs: [boat, stepping-stones]
        insight:
          title: "Jet lag without the holiday"
          body: "Ten o’clock one night and two the next is rather like flying back and forth across an ocean. Your body can’t tell when to get sleepy or hungry, so it guesses. Shifts or small children may leave you little choice, in which case any fixed point helps."
        action:
          title: "Anchor the getting-up end"
          body: "You can’t order yourself to fall asleep, but you can choose when to rise. Find a time that you could manage on most days and keep within an hour of it. If a rota rules that out, keep the same short routine before every sleep instead."
          goal: { title: "Get up at my anchor time", category: body, perWeek: 5 }
      - id: middle
        from: 2.6
        label: "Sleep hours drift a little"
        meaning: "You have a usual pattern of sleep that slips on some days."
        motifs: [reeds, windmill]
        insight:
          title: "Why Sunday night is so long"
          body: "Your hours probably hold while something makes them, then slide on free days. After two late mornings, you aren’t sleepy at the usual bedtime, and the week begins with a short night. It is easy to blame dread of Monday for what is partly the lie-in."
        action:
          title: "Trim the lie-in"
          body: "On days off, get up no more than an hour or so later than usual, and have something worth rising for, like a proper breakfast. If you are still tired, a short nap after lunch will disturb the coming night less than a long morning would."
          goal: { title: "Keep a day-off lie-in to an hour", category: body, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Sleeps like clockwork"
        meaning: "You sleep and wake at much the same times each day."
        motifs: [windmill, cairn]
        insight:
          title: "Awake just before the alarm"
          body: "Your body knows the timetable well enough to start yawning and stirring on cue. That rhythm does a lot of work for you unnoticed. It is also sturdier than it may feel, and one late night for a wedding or a good conversation won’t undo it."
        action:
          title: "Make your routine portable"
          body: "Settle on two or three small things that you do in the same order every night and could do anywhere, such as washing, stretching and reading a page. When travel or upheaval takes away your usual hours, the sequence can still tell you it is bedtime."
          goal: { title: "Follow my short bedtime sequence", category: body, perWeek: 5 }
  - key: satisfaction
    name: "Feeling rested"
    description: "How refreshing and satisfying your sleep feels."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Wakes unrefreshed"
        meaning: "Your sleep seldom leaves you feeling restored."
        motifs: [lantern, cabin]
        insight:
          title: "Plugged in all night, still on red"
          body: "It is dispiriting to put in the hours and get up feeling as if you hadn’t. People may suggest an early night, as though you had never thought of it. When sleep doesn’t refresh, something may be disturbing it unseen, such as noise, alcohol, pain, low mood or your breathing."
        action:
          title: "Look for the hidden disturbance"
          body: "For a week, make the room as dark, cool and quiet as you can, and keep caffeine to the early part of your day. If you still wake exhausted, or anyone has heard you snore loudly or gasp, ask a doctor to look into it."
          goal: { title: "Make my room dark, cool and quiet", category: body, perWeek: 7 }
      - id: middle
        from: 2.6
        label: "Rested some mornings"
        meaning: "Some nights restore you and others don’t."
        motifs: [jetty, birds]
        insight:
          title: "Don’t trust the first ten minutes"
          body: "It is tempting to review the night the moment the alarm goes, when almost everybody feels dreadful. Grogginess on waking is normal and takes a while to clear. Some of the nights that you write off at seven may look quite respectable by ten."
        action:
          title: "Study your good nights"
          body: "Wait until mid-morning to decide how rested you are. On the days when the answer is ‘very’, think back over the evening before: food, drink, exercise, company, screens. Once the same ingredient has come up three times, make it a habit."
          goal: { title: "Notice what came before a good night", category: body, perWeek: 3 }
      - id: high
        from: 3.9
        label: "Wakes restored"
        meaning: "You usually get up feeling that sleep has done its job."
        motifs: [wildflowers, birds]
        insight:
          title: "Things do look better in the morning"
          body: "For you the old advice actually works. You can go to bed frayed, with a problem that seems enormous, and find both yourself and the problem in better proportion at breakfast. Having that reset to rely on means that few bad days get to run into a second."
        action:
          title: "Spend the freshness on yourself"
          body: "You start the day with something that many people would love to have, so don’t hand it straight to your inbox. Keep the first quarter of an hour for a thing you care about: a few pages, a stretch, an unhurried talk."
          goal: { title: "Keep my first 15 minutes screen-free", category: mind, perWeek: 4 }
  - key: alertness
    name: "Daytime alertness"
    description: "How easily you stay awake and clear-headed through your day."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Sleepy through the day"
        meaning: "You often have to fight off sleep when you want to be awake."
        motifs: [cabin, jetty]
        insight:
          title: "Awake only while moving"
          body: "As long as you keep busy you get by, but a warm room or a quiet bus has your eyelids going within minutes. It is easy to blame boredom. Dull moments only uncover sleepiness that was there already, and this much of it usually has a cause worth finding."
        action:
          title: "Take drowsiness seriously"
          body: "Never drive or use machinery while you are fighting sleep. Where you can, rest for twenty minutes early in the afternoon, staying awake if naps spoil your nights. If you doze off without meaning to, or stay this sleepy despite enough time in bed, book a doctor’s appointment soon."
          goal: { title: "Take a short early-afternoon rest", category: body, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Drowsy at times"
        meaning: "You are alert for much of the day, with spells of drowsiness."
        motifs: [reeds, boat]
        insight:
          title: "The three o’clock fog"
          body: "A dip after the middle of the day is part of the normal daily rhythm, and a short night makes it deeper. The usual rescue is a late coffee, which can still be at work when you go to bed. In that way one slump quietly arranges the next."
        action:
          title: "Meet the dip outdoors"
          body: "When the fog comes down, try ten minutes of daylight and movement before you reach for caffeine. Where you have the choice, save easy, active jobs for that hour, and do your careful thinking at a time when you are reliably sharp."
          goal: { title: "Go outside when my energy dips", category: body, perWeek: 4 }
      - id: high
        from: 3.9
        label: "Wide awake by day"
        meaning: "You stay alert through the day without much effort."
        motifs: [heron, waterfall]
        insight:
          title: "You can survive a slide show"
          body: "Even a dim room and a droning voice leave you merely bored. Staying awake when nothing is helping is one of the better everyday signs that you are getting the sleep you need. Bear that in mind if a gadget ever gives your night a poor mark."
        action:
          title: "Catch the evening’s first yawn"
          body: "People with plenty of daytime energy can sail right past their own bedtime signals. Lower the lights for the last hour and watch for heavy eyes or a reread paragraph. Take that as your cue, before a second wind arrives."
          goal: { title: "Dim the lights for the last hour", category: body, perWeek: 4 }
  - key: timing
    name: "Timing"
    description: "How well the hours when you sleep fit your own body clock."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "At odds with your body clock"
        meaning: "The hours available for sleep are seldom the ones your body would choose."
        motifs: [lighthouse, boat]
        insight:
          title: "Living in the wrong time zone"
          body: "You are bright when you ought to be asleep and leaden when you need to be up. Body clocks really do differ, and timetables rarely allow for it. If you have been called lazy, or no fun in the evenings, it may only be that yours runs late or early."
        action:
          title: "Steer with light"
          body: "To get sleepy earlier, go outside soon after waking and keep your evenings dim. To last later, seek daylight towards the end of the day. Shift by about a quarter of an hour at a time. On rotating shifts, ask a doctor or occupational health for advice that fits your rota."
          goal: { title: "Time my daylight to suit my sleep", category: body, perWeek: 5 }
      - id: middle
        from: 2.6
        label: "Body clock a little out of step"
        meaning: "Your sleep hours fit your body clock on some days and miss it on others."
        motifs: [stepping-stones, reeds]
        insight:
          title: "About an hour out"
          body: "Left alone on a long holiday, you would probably settle into hours a little different from the ones you keep. The gap is small enough to live with. You pay for it in slow starts, or in evenings when sleepiness comes at an inconvenient time and has gone by bedtime."
        action:
          title: "Move the day towards you"
          body: "Find one fixed point that could shift half an hour in your body’s direction. Late types might shower and pack the night before, to rise later. Early types might bring dinner forward. Adjusting the schedule is often easier than adjusting the sleeper."
          goal: { title: "Fit one routine to my body clock", category: body, perWeek: 4 }
      - id: high
        from: 3.9
        label: "In step with your body clock"
        meaning: "You sleep at about the hours your body prefers."
        motifs: [swans, tree]
        insight:
          title: "Your life fits your clock"
          body: "Sleepiness turns up at about the time you can use it, and morning comes when you are more or less ready. Some of that is good habit and some is the luck of a timetable that suits you. Others in your life may be working much harder for the same start time."
        action:
          title: "Defend the edges of your night"
          body: "Look over the coming week for anything creeping into the hour before bed or the hour before you normally wake. Offer another time for it if you can. A good fit tends to be lost gradually, one reasonable exception after another."
          goal: { title: "Check my week for sleep clashes", category: body, perWeek: 1 }
  - key: efficiency
    name: "Ease of sleeping"
    description: "How much of your time in bed you spend asleep."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Often lies awake"
        meaning: "Falling asleep or staying asleep is often hard for you."
        motifs: [lantern, jetty]
        insight:
          title: "Drowsy on the sofa, alert in bed"
          body: "After enough wakeful nights, the pillow itself can become a signal to start thinking. Then you try harder, and sleep is one of the few things that effort pushes away. This is a learned link, which is good news, because it can be unlearned."
        action:
          title: "Stop trying for a while"
          body: "Wait until you feel sleepy before going to bed. When you have lain awake long enough to feel frustrated, get up if you safely can, and do something quiet in low light until you are drowsy. If this has gone on for months, ask a doctor about cognitive behavioural therapy for insomnia, a short, practical treatment."
          goal: { title: "Go to bed only when I feel sleepy", category: body, perWeek: 5 }
      - id: middle
        from: 2.6
        label: "Some wakeful nights"
        meaning: "You sleep easily on some nights and lie awake on others."
        motifs: [heron, reeds]
        insight:
          title: "The first quiet moment of the day"
          body: "On busy days, lights out may be the earliest chance your mind has had to go through its post. Brief waking in the night is normal too, and mostly forgotten. It turns into an hour when a thought gets hold of you, or when you check the time and start subtracting."
        action:
          title: "Put the day to bed first"
          body: "Early in the evening, take five minutes to jot down what is unfinished and when you will see to it. Turn the clock to face the wall. If a thought calls in the night, you can tell it truthfully that it already has an appointment."
          goal: { title: "List loose ends well before bed", category: mind, perWeek: 4 }
      - id: high
        from: 3.9
        label: "Drops off and stays off"
        meaning: "You fall asleep without much trouble and are seldom awake for long."
        motifs: [cabin, swans]
        insight:
          title: "Bed means sleep"
          body: "You lie down, think about nothing much for a bit, and it is morning. Your body has learned exactly what that place is for. One thing to know: going out the very instant you lie down, every night, can be a sign of needing more sleep than you get."
        action:
          title: "Keep the office out of the bed"
          body: "The link between your bed and sleep is worth protecting before a stressful spell tests it. Do emails, bills and difficult conversations somewhere else, even if that is only a chair in the same room, and leave the phone beyond arm’s reach."
          goal: { title: "Keep work and phone out of bed", category: body, perWeek: 5 }
  - key: duration
    name: "Enough sleep"
    description: "How often you get as much sleep as you need."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Running short of sleep"
        meaning: "You regularly get less sleep than you need."
        motifs: [cabin, stepping-stones]
        insight:
          title: "You get used to the feeling"
          body: "After weeks of short nights, tired stops feeling like tired and starts feeling like your personality. Perhaps sleep won’t come, or someone needs you, or midnight is the only hour that is your own. Each of those is a real reason, and each calls for a different remedy."
        action:
          title: "Win back twenty minutes"
          body: "If time is what you lack, start bedtime twenty minutes sooner, or ask someone to cover one early morning. If you have the time and lie awake in it, longer in bed is unlikely to help, so talk to a doctor about the wakefulness instead."
          goal: { title: "Make room for 20 more minutes of rest", category: body, perWeek: 4 }
      - id: middle
        from: 2.6
        label: "Sometimes short of sleep"
        meaning: "You get enough sleep on some nights and cut it fine on others."
        motifs: [boat, lantern]
        insight:
          title: "Borrowed from tomorrow"
          body: "When the day overruns, sleep is the one appointment that never complains about being moved. So it lends forty minutes to a deadline here and an episode there. No single night looks like a problem, and by Friday you are most of a night behind."
        action:
          title: "Set an alarm for the evening"
          body: "Count back from when you must get up, allowing the sleep you need plus half an hour for pottering. Set a gentle alarm for that time. You are free to overrule it, but staying up will then be something you decided."
          goal: { title: "Start bedtime when my alarm goes", category: body, perWeek: 4 }
      - id: high
        from: 3.9
        label: "Gets a full night"
        meaning: "You usually sleep for as long as you need."
        motifs: [tree, jetty]
        insight:
          title: "Nothing to pay back"
          body: "You reach your days off without needing to spend half of them unconscious. Somewhere along the line you are probably leaving things undone or unwatched in order to get this, and it is a good trade. The hours that remain are better ones."
        action:
          title: "Find your own number"
          body: "On a few mornings with no alarm, work out roughly how long you slept. That figure is a better guide for you than any general rule. When a demanding stretch is coming, put those hours in the plan first and fit the work around them."
          goal: { title: "Plan my week around enough sleep", category: body, perWeek: 1 }

items:
  - { scale: satisfaction, text: "Once I was properly awake, I felt that sleep had done me good." }
  - { scale: regularity, text: "I got up within about an hour of the same time, days off included." }
  - { scale: efficiency, text: "I drifted off without much trouble once the light was out." }
  - { scale: alertness, text: "I had to fight to keep my eyes open when sitting quietly.", reverse: true }
  - { scale: duration, text: "I got as many hours of sleep as my body seems to need." }
  - { scale: timing, text: "I became sleepy at about the time I needed to go to bed." }
  - { scale: regularity, text: "My bedtime swung by hours from one night to the next.", reverse: true }
  - { scale: satisfaction, text: "My sleep felt shallow or unrefreshing.", reverse: true }
  - { scale: alertness, text: "My head stayed clear through the slow parts of the day." }
  - { scale: efficiency, text: "I woke in the night and lay there for a long time.", reverse: true }
  - { scale: timing, text: "I had to be up while my body still thought it was night.", reverse: true }
  - { scale: duration, text: "I got by on less than six hours of sleep.", reverse: true }
  - { scale: satisfaction, text: "I would have been glad to have the same night’s sleep again." }
  - { scale: alertness, text: "I needed caffeine or constant activity just to stay awake.", reverse: true }
  - { scale: regularity, text: "My sleep kept to much the same timetable from week to week." }
  - { scale: duration, text: "I had a backlog of lost sleep to catch up on.", reverse: true }
  - { scale: efficiency, text: "I woke far too early and stayed awake, though I wanted more sleep.", reverse: true }
  - { scale: timing, text: "I slept at the hours I would choose if I had no obligations." }
