id: burnout
version: 1
revision: 1
title: "Burn-out"
area: career
access: free
icon: flame
minutes: 7
scoring: mean
lead: total
purpose: "How much work is taking out of you, and which parts of the job are adding to the load or easing it."
audience: "Anyone in work, whether employed, self-employed or volunteering."
instructions: "Think of the last month. ‘The people my work is for’ may be customers, patients, pupils or colleagues who rely on you. ‘Whoever I answer to’ is your manager or, if you have none, your main clients or backers. If you work alone, count others in your line of work as workmates."
recallPeriod: "last month"
prompt: "Over the last month, how often was this true?"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Burn-out research · Kristensen, 2005; Schaufeli, 2020"
  measures: "Six signs of burn-out, which make up your overall result, and seven working conditions, which are shown beside it and do not count towards it."
  origin: "We wrote these questions ourselves. The signs follow two research models of burn-out, and the conditions follow the British Health and Safety Executive’s standards on stress at work."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions, not tested cut-offs."
  limits:
    - "This is not a diagnosis. Depression, poor sleep and physical illness can feel much the same, so see a doctor about tiredness that lasts."
    - "One unusually hard or quiet month can move your result a long way."
    - "The working conditions are your own view of the job. They cannot show what caused the way you feel."
    - "Questions about managers and workmates fit less well if you work alone."
  sources:
    - citation: "Kristensen, Borritz, Villadsen & Christensen (2005). The Copenhagen Burnout Inventory: a new tool for the assessment of burnout. Work & Stress, 19, 192–207."
      url: "https://doi.org/10.1080/02678370500297720"
    - citation: "Schaufeli, Desart & De Witte (2020). Burnout Assessment Tool (BAT): development, validity, and reliability. International Journal of Environmental Research and Public Health, 17, 9495."
      url: "https://doi.org/10.3390/ijerph17249495"
    - citation: "Cousins and others (2004). ‘Management Standards’ and work-related stress in the UK: practical development. Work & Stress, 18."
      url: "https://scholar.google.com/scholar?q=Management+Standards+and+work-related+stress+in+the+UK%3A+practical+development"

scales:
  - key: total
    name: "Overall burn-out"
    description: "The six signs of burn-out taken together. Your working conditions are not counted in it."
    direction: higher-worse
    parts: [general-exhaustion, work-exhaustion, people-fatigue, detachment, foggy-thinking, frayed-emotions]
    bands:
      - id: low
        from: 1
        label: "Few signs of burn-out"
        meaning: "On the whole, you are getting back the energy that work takes."
        motifs: [wildflowers, windmill]
        insight:
          title: "Effort out, energy back"
          body: "You have tiring days like anyone, and then they end. An evening or a day off is mostly enough to put you right. Something in the way your week is arranged is working, even if you have never stopped to ask what."
        action:
          title: "Find what is keeping you well"
          body: "Think of the habit you would drop first in a frantic month: the swim, the proper lunch, the call with a friend. It may be doing more for you than you realise. Give it a fixed slot now, while that is easy."
          goal: { title: "Make time for a habit that recharges me", category: body, perWeek: 2 }
      - id: middle
        from: 2.4
        label: "Some wear from work"
        meaning: "Some signs of burn-out come and go, and you do not always recover fully between them."
        motifs: [reeds, path]
        insight:
          title: "The extras go first"
          body: "The job still gets done, so from outside nothing has changed. What slips is everything around it: cooking properly, answering friends, the hobby you keep meaning to return to. Those small losses are worth noticing, because they are easiest to win back early."
        action:
          title: "Win back one evening"
          body: "Choose an evening, or whichever hours follow your shift, and plan something you used to enjoy before things got busy. Put work messages out of reach until the next day. If you can, involve someone else, since shared plans are harder to cancel."
          goal: { title: "Have a work-free evening", category: mind, perWeek: 2 }
      - id: high
        from: 3.2
        label: "Running low on fuel"
        meaning: "Signs of burn-out are a regular part of your week, and rest is not keeping up."
        motifs: [jetty, stepping-stones]
        insight:
          title: "Trying harder has stopped working"
          body: "Tasks take longer, so you stay later, so you start the next day with less. It is easy to read this as losing your touch. More likely, too much has been asked of you for too long. Your working conditions may show where."
        action:
          title: "Take something off the pile"
          body: "At the start of the week, find one commitment that can be postponed, shrunk or handed over, and tell whoever needs to know. Leave the gap empty. If a few lighter weeks bring no relief, it is worth seeing your doctor."
          goal: { title: "Drop or postpone one commitment", category: career, perWeek: 1 }
      - id: very-high
        from: 4
        label: "In need of real rest"
        meaning: "Signs of burn-out have been with you most of the time, and you deserve help with them."
        support: distress
        motifs: [cabin, lantern]
        insight:
          title: "This is a lot to carry"
          body: "Getting through an ordinary day may be taking everything you have, with nothing left to plan a way out. That says a great deal about the load and nothing about your worth. People do recover from this, usually with time, fewer demands and someone on their side."
        action:
          title: "Let someone know how it really is"
          body: "Book an appointment with a doctor or an occupational health service, and show them this result if words are hard to find. Then tell one person you trust, and keep in touch through the week. If you feel unable to go on, ring a support line today."
          goal: { title: "Tell someone I trust how I am", category: social, perWeek: 2 }

  - key: general-exhaustion
    name: "General exhaustion"
    description: "How depleted you feel in life as a whole, whatever the cause."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Rest restores you"
        meaning: "Sleep and time off usually bring your energy back."
        motifs: [waterfall, tree]
        insight:
          title: "Tiredness that does its job"
          body: "When you are tired, you sleep, and it helps. That simple exchange is why you can say yes to a last-minute invitation or face the laundry without a pep talk. It also gives you a clear baseline for noticing if things change."
        action:
          title: "Spend some energy on yourself"
          body: "Spare energy has a way of being claimed by other people’s errands. Get there first with something physical that you do purely for pleasure, such as dancing, digging or a long wander, and enjoy being tired for a good reason."
          goal: { title: "Move for the fun of it", category: body, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Energy comes and goes"
        meaning: "You have enough energy for the essentials, with spells when little is left over."
        motifs: [reeds, jetty]
        insight:
          title: "A good day can cost you the next"
          body: "On a day when you feel fresh, it is tempting to catch up on everything at once. Then the next day is flat and you wonder what happened. Uneven energy can follow this rhythm, with each burst borrowing from tomorrow."
        action:
          title: "Stop with a little left"
          body: "Next time you have a good day, leave the last chore on your list undone. Sit down while you still feel capable of more, and go to bed at your usual time. See whether the following morning treats you differently."
          goal: { title: "Stop before I am spent", category: body, perWeek: 3 }
      - id: high
        from: 3.75
        label: "Tired through and through"
        meaning: "Tiredness stays with you most days, even after sleep or time off."
        motifs: [cabin, jetty]
        insight:
          title: "When small things weigh a lot"
          body: "A text to answer or a pan to wash can feel like a hill. You may call yourself lazy, although you would dearly love to be doing more. Tiredness this deep has many possible causes, some of them physical, so it deserves a doctor’s attention."
        action:
          title: "Rest without earning it"
          body: "Lie down or sit somewhere comfortable for fifteen minutes, with the jobs still undone and your phone in another room. You do not have to sleep or feel better afterwards. For now, let simple meals and a lower standard of tidiness be enough."
          goal: { title: "Take fifteen minutes of full rest", category: body, perWeek: 5 }

  - key: work-exhaustion
    name: "Exhaustion from work"
    description: "How much of your tiredness you trace to the job itself."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Energy left after work"
        meaning: "A working day seldom uses up everything you have."
        motifs: [campfire, birds]
        insight:
          title: "Your day has a second half"
          body: "You finish work and there is still a person there who can cook, chat or go out. The people in your life get some of your good hours too. That is a real part of what this job pays, although it appears on no payslip."
        action:
          title: "Give your free hours a project"
          body: "Start something after work that has nothing to do with it: a language, a choir, a shelf that needs building. An interest begun in an easy season will already be there to draw you away when a demanding one arrives."
          goal: { title: "Spend time on an after-work project", category: growth, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Some workdays drain you"
        meaning: "Certain days at work leave you spent, while others are manageable."
        motifs: [windmill, heron]
        insight:
          title: "The hours are only part of it"
          body: "Two days of the same length can leave you in quite different states. Often the culprit is one ingredient, like constant interruptions, a particular meeting or never getting to sit down. That is encouraging, because one ingredient is easier to change than a whole job."
        action:
          title: "Track down the expensive hour"
          body: "As you finish work, give your energy a mark out of five and name the part of the day that cost most. After a fortnight, look for the repeat offender and arrange a break or an easy task straight after it."
          goal: { title: "Rate my energy after work", category: career, perWeek: 4 }
      - id: high
        from: 3.75
        label: "Work takes all you have"
        meaning: "The job regularly empties you, and your free time goes on recovering from it."
        motifs: [lantern, cabin]
        insight:
          title: "Time off has become repair time"
          body: "Your first free day goes on lying low, and the last is shadowed by going back. In effect the job is using hours it never paid for. If you feel you have no life outside it, this may be why. Your interests can return with your energy."
        action:
          title: "Break the day in two"
          body: "Recovery is easier when it starts before you are empty. Take the break you are due, away from wherever you work, with something to eat and nobody to answer. Even ten minutes counts, particularly on the days when it seems impossible."
          goal: { title: "Take a real break mid-shift", category: body, perWeek: 4 }

  - key: people-fatigue
    name: "Tiredness from giving"
    description: "How wearing you find the needs of the people your work is for, whether customers, patients, pupils or colleagues."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Patience to spare"
        meaning: "You can usually meet other people’s requests without feeling used up."
        motifs: [bridge, campfire]
        insight:
          title: "You still see the person"
          body: "The tenth request of the day gets much the same welcome from you as the first. You have room to remember that a routine matter for you may be a worrying one for them, and people can usually hear that in a reply."
        action:
          title: "Keep the thank-yous"
          body: "When someone is glad of what you did, save the message or jot down their words, leaving out anything confidential. Thanks are forgotten much faster than complaints. A small collection makes good reading after an encounter that goes badly."
          goal: { title: "Save a thank-you from work", category: career, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Giving wears on you at times"
        meaning: "Your goodwill holds up until the requests pile too high."
        motifs: [stepping-stones, reeds]
        insight:
          title: "The last request gets the sigh"
          body: "Somebody asks a perfectly reasonable question late in the day and you feel a flash of resentment. It rarely has much to do with them. They have simply arrived at the back of a long queue, and you have had no pause since the front."
        action:
          title: "Leave a gap between people"
          body: "After a demanding call, visit or message, take one minute before starting the next. Wash your hands, refill your glass or look out of the window. Let that mark the end of one person’s business, so that the next begins afresh."
          goal: { title: "Pause a minute between requests", category: mind, perWeek: 4 }
      - id: high
        from: 3.5
        label: "Worn thin by others’ needs"
        meaning: "Other people’s needs often feel like more than you have to give."
        motifs: [jetty, heron]
        insight:
          title: "Your kindness is tired"
          body: "You may catch yourself hoping that someone cancels, then feel guilty for it. This happens to very caring people when the giving runs one way for long enough. Pulling back is how you protect what is left, and warmth tends to return once there is room for it."
        action:
          title: "Have a spell of being unneeded"
          body: "Arrange half an hour in which nobody can ask you for anything. Swap cover with someone, sit in the park on the way home or close a door. Tell people when you will be back, so that you can stop listening out for them."
          goal: { title: "Take half an hour off duty", category: mind, perWeek: 3 }

  - key: detachment
    name: "Distance from work"
    description: "How far you have stopped caring about the job and how it turns out."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Heart still in the job"
        meaning: "You mostly care about your work and feel present while doing it."
        motifs: [lantern, path]
        insight:
          title: "Even your grumbles show it"
          body: "A job done well pleases you, and a botched one nags at you on the way home. Both come from the same place. When you complain about work, it tends to be because you can picture it going better and still want it to."
        action:
          title: "Mend one small annoyance"
          body: "Caring lasts longer when it gets results. Choose an irritation that is within your power, such as a confusing form or a badly placed tool, and put it right. Leave the large, immovable ones alone for this week."
          goal: { title: "Fix one small thing at work", category: career, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Half a step back from work"
        meaning: "You care about some of your work and have begun to shrug at the rest."
        motifs: [boat, reeds]
        insight:
          title: "The idea you kept to yourself"
          body: "There are moments when you see how something could be improved and decide it is not worth mentioning. Some of that is wisdom about where effort pays. The thing to watch is whether the shrug is spreading to parts of the job you used to like."
        action:
          title: "Start with the part you still like"
          body: "Work out which slice of the job you would keep if the rest were taken away. Where you can, give it twenty minutes early on, while you are fresh. It is easily crowded out by tasks that shout louder and matter less to you."
          goal: { title: "Begin with work I care about", category: career, perWeek: 2 }
      - id: high
        from: 3.5
        label: "Work at arm’s length"
        meaning: "You often feel cut off from your work, or doubt that it is worth the effort."
        motifs: [boat, lantern]
        insight:
          title: "Not caring can be a shelter"
          body: "You turn up, do what is needed and keep the rest of yourself elsewhere. People often arrive here after caring a great deal and being let down. The distance spares you disappointment, though it can make the hours pass very slowly."
        action:
          title: "Care about something nearby"
          body: "There is no need to force enthusiasm for the job. Give half an hour to anything that still stirs you: a garden, a friend, a cause. Notice what it offers that work has stopped offering. That clue will be useful when you feel ready to make changes."
          goal: { title: "Do something that still matters to me", category: growth, perWeek: 2 }

  - key: foggy-thinking
    name: "Foggy thinking"
    description: "How often concentration and memory let you down while you work."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Clear-headed at work"
        meaning: "Your attention and memory are mostly there when the job needs them."
        motifs: [heron, lighthouse]
        insight:
          title: "You can pick up the thread"
          body: "Someone interrupts, you deal with it, and you find your place again. Instructions go in the first time. It feels so ordinary that you hardly notice, but it suggests your mind has some capacity left after the day’s demands are met."
        action:
          title: "Save your sharpest hour"
          body: "Work out when in the day your thinking is at its best, and see what currently fills that time. If it is routine messages or tidying up, trade places with the hardest problem you have. The routine will survive a duller hour."
          goal: { title: "Use my best hour on a hard task", category: career, perWeek: 3 }
      - id: middle
        from: 2.25
        label: "Patches of mental fog"
        meaning: "Your thinking blurs now and then, most likely when you are busy or tired."
        motifs: [stepping-stones, cairn]
        insight:
          title: "What did I come in here for?"
          body: "You open a cupboard or a new window and the reason has gone. Lapses like this tend to gather on days when several things are half finished at once. Each takes a little attention to hold, until there is none left for the next."
        action:
          title: "Leave yourself a bookmark"
          body: "Before you turn to an interruption, scribble three or four words about what you were going to do next. It takes seconds, and most people will happily wait. You come back to a signpost and can skip the search through your memory."
          goal: { title: "Note my place before switching task", category: career, perWeek: 4 }
      - id: high
        from: 3.5
        label: "Thinking feels like wading"
        meaning: "Concentrating, remembering and deciding often take much more effort than they should."
        motifs: [lighthouse, stepping-stones]
        insight:
          title: "Tired minds drop things"
          body: "Reading a line four times or losing a familiar word can be frightening if you are used to being capable. Long strain and poor sleep commonly do this, and it often eases as they do. See a doctor if it persists or is getting worse, and urgently if it came on suddenly."
        action:
          title: "Let paper do the remembering"
          body: "Begin the day by putting just three tasks on a card, and keep it where you can see it. Do them one at a time. If a slip could hurt someone, as with driving or machinery, stop when you feel foggy and ask for cover or a second check."
          goal: { title: "Work from a three-task card", category: career, perWeek: 4 }

  - key: frayed-emotions
    name: "Frayed emotions"
    description: "How often feelings at work come faster or stronger than the moment calls for."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Small snags stay small"
        meaning: "Everyday frustrations at work seldom get under your skin."
        motifs: [tree, swans]
        insight:
          title: "Annoyed, and then over it"
          body: "A delivery is late or a screen freezes, you mutter something, and ten minutes later it is forgotten. Your reactions are about the size of their causes. That leaves you free to take a strong feeling seriously when one does come along."
        action:
          title: "Lend a little of your slack"
          body: "Look out for someone who seems closer to the edge than usual. Skip the advice and offer something practical: a hot drink, five minutes of cover, a turn with the awkward caller. It will cost you little and may rescue their afternoon."
          goal: { title: "Ease someone’s hard day at work", category: social, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "A shorter fuse on hard days"
        meaning: "When the day is heavy, small things can upset you more than usual."
        motifs: [waterfall, jetty]
        insight:
          title: "It was never about the printer"
          body: "Most of the time you keep your footing. Then something trivial goes wrong and your reaction surprises you. Look back a few hours and there is often a trail: a missed meal, a remark you swallowed, a deadline that moved closer."
        action:
          title: "Check in before you boil"
          body: "Set a quiet reminder for the point in the day when you tend to fray. When it goes, ask whether you are hungry, tense or still stewing over something. Deal with whichever is easiest before you answer another message."
          goal: { title: "Do a midday mood check", category: mind, perWeek: 4 }
      - id: high
        from: 3.5
        label: "Feelings close to the surface"
        meaning: "Tears or irritation often arrive at work before you can steady yourself."
        motifs: [reeds, cabin]
        insight:
          title: "A full glass spills easily"
          body: "A mild comment brings a lump to your throat, or you hear yourself snap at someone you like. Then comes the embarrassment, which is tiring too. Keeping feelings in proportion takes energy, and yours has been in heavy use. Steadiness can come back as the load eases."
        action:
          title: "Plan your five-minute exit"
          body: "Decide now where you can go when feelings surge, and what you will say: ‘Give me five minutes and I’ll come back to this.’ Once there, let each breath out run long and slow. Practise on calmer days too, so that the route is familiar."
          goal: { title: "Step away for five slow minutes", category: mind, perWeek: 3 }

  - key: workload
    name: "Workload"
    group: "Working conditions"
    description: "How far the amount and pace of your work outrun the time you have."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "A workload that fits"
        meaning: "What you are asked to do can generally be done in the time you have."
        motifs: [windmill, wildflowers]
        insight:
          title: "You know what finished feels like"
          body: "Most days have an end that you can actually reach. There is time to check your work, and an unexpected problem does not topple the week. Slack like this can look like spare capacity, but it is what lets you do things properly."
        action:
          title: "Price the next favour"
          body: "Workloads tend to grow by one small yes at a time. Once a week, look over anything new you have agreed to and estimate how many hours it will take each month. Keep the things that interest you, and put an end date on the others."
          goal: { title: "Review what I have said yes to", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Busy, with little slack"
        meaning: "Your work fits when all goes smoothly, and overflows when it does not."
        motifs: [cairn, windmill]
        insight:
          title: "Fine, provided nothing happens"
          body: "Your week works on paper. Then somebody is off ill or a job turns out trickier than it looked, and the difference comes out of your lunch. Each surprise seems like a one-off, yet there is one nearly every week."
        action:
          title: "Book time for the unexpected"
          body: "Keep an hour near the end of your working week with nothing promised in it, or add a little to each estimate you give. Overruns then have somewhere to go. If the hour is still free when it comes, use it to finish on time."
          goal: { title: "Keep one work hour unbooked", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "More work than hours"
        meaning: "You are regularly asked for more than the time allows."
        motifs: [stepping-stones, jetty]
        insight:
          title: "The sums do not add up"
          body: "You can hurry all day and still leave feeling behind. It is tempting to blame your own organisation, but no system fits ten hours into eight. And each time you quietly absorb the excess, the overload stays invisible to anyone who could reduce it."
        action:
          title: "Make the trade-off visible"
          body: "List the week’s tasks with rough times, and draw a line where your hours run out. Show it to whoever sets the work and ask, ‘Is this the right order?’ If you set your own, give everything below the line a later date."
          goal: { title: "Agree what can wait this week", category: career, perWeek: 1 }

  - key: control
    name: "Say over your day"
    group: "Working conditions"
    description: "How much you can decide about the order, pace and timing of your work."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little say over your day"
        meaning: "The order and pace of your work are mostly set for you."
        motifs: [reeds, birds]
        insight:
          title: "Hard work is harder on rails"
          body: "When a rota, a queue or another person sets your pace, you cannot ease off for a headache or save a tough task for a better moment. The same amount of work costs more that way, which may explain tiredness that seems out of proportion."
        action:
          title: "Claim one corner of the day"
          body: "Look for something nobody has laid down: how you arrange your space, which job opens the shift, where you spend your break. Decide it deliberately. When you want a larger change, suggest a two-week trial, which is easier to grant than a permanent rule."
          goal: { title: "Make one work choice my own", category: career, perWeek: 3 }
      - id: middle
        from: 2.5
        label: "Some say over your day"
        meaning: "You steer parts of your working day, while other parts are fixed."
        motifs: [path, boat]
        insight:
          title: "Yours until someone needs it"
          body: "You can often plan your own morning, right up to the moment another person’s urgency lands on it. Having a plan overturned can grate more than never having had one. Some of those fixed points are real, and some may only be custom."
        action:
          title: "Test one fixed point"
          body: "Take a deadline or a regular slot that sits badly in your week and ask, pleasantly, whether it has to be then. Have an alternative ready. Quite often the time was chosen in a hurry and nobody is attached to it."
          goal: { title: "Move one task to a better time", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "In charge of your day"
        meaning: "You largely decide how and when your work gets done."
        motifs: [birds, boat]
        insight:
          title: "You can work with your own tides"
          body: "A slow start can be made up later, and a dentist’s appointment needs no negotiation. That freedom cushions a lot of pressure. Its one catch is that when nobody tells you to start, nobody tells you to stop either."
        action:
          title: "Be a decent boss to yourself"
          body: "Each morning, name the time you will finish, choosing one you would think fair for a person you liked. When it arrives, close things down and leave the room. Flexibility should bend in your favour at least as often as in the job’s."
          goal: { title: "Finish work at the time I set", category: career, perWeek: 4 }

  - key: manager-support
    name: "Backing from above"
    group: "Working conditions"
    description: "How much help and consideration you get from whoever you answer to."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Short of backing from above"
        meaning: "You seldom feel helped or noticed by whoever you answer to."
        motifs: [lighthouse, lantern]
        insight:
          title: "Working without a net"
          body: "When raising a problem gets you nothing, you learn to stop raising them. You double-check, cover yourself and guess at whether you are doing well. All that is a second job on top of the first, and wanting some backing is entirely reasonable."
        action:
          title: "Borrow support from elsewhere"
          body: "Guidance does not have to come from the person above you. A former boss, an experienced colleague, a union or a trade body can all offer some. Take one specific question to one of them, and keep the contact going if it helps."
          goal: { title: "Take a work question to a mentor", category: career, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Patchy backing from above"
        meaning: "Help from whoever you answer to is there on some occasions and missing on others."
        motifs: [bridge, stepping-stones]
        insight:
          title: "You have learnt to pick your moment"
          body: "Catch them on the right day and they are helpful. On another, your message sinks without trace. Busy people tend to assume that silence means all is well, so the more capable you look, the less attention may come your way unasked."
        action:
          title: "Make helping you easy"
          body: "Turn a general worry into a request that can be answered in a minute: ‘I need a yes or no on this by Thursday.’ Say what you would recommend. When they do come through, let them know what difference it made."
          goal: { title: "Make one clear request at work", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Well backed from above"
        meaning: "Whoever you answer to generally listens, helps and notices your effort."
        motifs: [tree, bridge]
        insight:
          title: "Bad news is safe to bring"
          body: "You can say ‘this is going wrong’ and expect help with it. So problems get aired while they are small, and you spend few evenings rehearsing how to put things. A heavy week feels different when the person you answer to knows it is heavy."
        action:
          title: "Use the goodwill for growth"
          body: "Support this good is useful for more than emergencies. Bring up something you would like to get better at, show a piece of unfinished work and ask what they would change. People who enjoy helping are usually pleased to be asked early."
          goal: { title: "Ask for early feedback", category: growth, perWeek: 1 }

  - key: peer-support
    name: "Help from workmates"
    group: "Working conditions"
    description: "How far you can lean on colleagues, or on others in your line of work."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Carrying the job alone"
        meaning: "You rarely have a workmate to share a problem or a task with."
        motifs: [lantern, bridge]
        insight:
          title: "Nobody to catch your eye"
          body: "After a bad call or a baffling instruction, it helps to have someone say, ‘Yes, that was odd.’ Without it, you are left wondering whether the difficulty is you. Much of what feels like a private struggle turns out to be common across a trade."
        action:
          title: "Ask how someone else does it"
          body: "Approach one person who does similar work, in your building or in an online group, with a small practical question. Most people like being asked about their own methods. A few exchanges of that sort are how an ally is usually made."
          goal: { title: "Swap notes with someone in my field", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Workmates help when they can"
        meaning: "There is goodwill around you, though you cannot always count on it being free."
        motifs: [stepping-stones, campfire]
        insight:
          title: "Everyone looks too busy to ask"
          body: "You would probably get a hand if you asked, but you glance over, see a frown and struggle on for another hour. They may well be doing the same with you. Considerate people can end up surprisingly alone in each other’s company."
        action:
          title: "Set a limit on being stuck"
          body: "Agree a rule with a workmate: after twenty minutes of getting nowhere, either of you may interrupt the other without apology. Be the first to use it. Once you have asked, it becomes much easier for them to ask back."
          goal: { title: "Ask a workmate when I am stuck", category: social, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Workmates have your back"
        meaning: "You can rely on people in your work for both practical help and understanding."
        motifs: [campfire, swans]
        insight:
          title: "A bad day becomes a story"
          body: "Something goes wrong, someone pitches in, and by the next morning you are laughing about it together. That is a fine way of stopping strain from building up. It can also make it hard to take a day off, because you know who will be covering."
        action:
          title: "Say exactly what helped"
          body: "Help between good workmates becomes so routine that it goes unremarked. Thank one of them for a particular thing and mention what it saved you. If you can, say it within earshot of someone whose opinion matters to their prospects."
          goal: { title: "Thank a workmate for something", category: social, perWeek: 1 }

  - key: friction
    name: "Friction at work"
    group: "Working conditions"
    description: "How often you meet rudeness, tension or unkind treatment in the course of your work."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Mostly civil surroundings"
        meaning: "The people you deal with at work are courteous on the whole."
        motifs: [swans, wildflowers]
        insight:
          title: "Little need for armour"
          body: "For the most part you can open a message or walk into a room without bracing yourself, and your attention goes on the task. If one person is an exception, that still matters. A generally pleasant place does not make poor treatment acceptable."
        action:
          title: "Speak well of someone absent"
          body: "The tone of a workplace is set largely by what is said about people who have left the room. Pass on something good about one of them. It tends to find its way back, and it tells listeners how you are likely to talk about them."
          goal: { title: "Praise someone behind their back", category: social, perWeek: 2 }
      - id: middle
        from: 2
        label: "Some sharp edges at work"
        meaning: "Rudeness or tension crops up in your work from time to time."
        motifs: [reeds, bridge]
        insight:
          title: "Ten seconds that last all evening"
          body: "A curt remark takes a moment to make, and you can still be composing replies to it in the shower. Occasional rudeness lingers partly because it is hard to read. Was it meant, or were they just rushed? The wondering is often the tiring part."
        action:
          title: "Give the replay an ending"
          body: "On the way out of work, sort any sharp moment into one of two piles: a one-off that you will let pass, or a pattern that you will get advice about. Then put on some music or ring a friend, so that a kinder voice has the last word."
          goal: { title: "Leave work’s sharp moments at work", category: mind, perWeek: 2 }
      - id: high
        from: 3.25
        label: "Facing a harsh atmosphere"
        meaning: "You often meet hostility or disrespect in your work, and should not have to."
        motifs: [cabin, lighthouse]
        insight:
          title: "Being on guard is exhausting"
          body: "You may find yourself checking who is in today, or rereading a short message for anything that could be used against you. Over time this can make anyone doubt themselves. How others choose to behave is their responsibility, and you are entitled to work without being demeaned."
        action:
          title: "Keep a record and find an adviser"
          body: "You do not have to confront anyone. Note dates, words and witnesses somewhere private, away from work devices. When you are ready, take the notes to a union, an employment advice service or someone senior you trust. If you feel unsafe, getting away comes first."
          goal: { title: "Update my private work record", category: career, perWeek: 1 }

  - key: role-clarity
    name: "A clear role"
    group: "Working conditions"
    description: "How well you know what is yours to do, and what counts as doing it well."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Left guessing at your role"
        meaning: "It is often unclear what you are responsible for or how you will be judged."
        motifs: [lighthouse, path]
        insight:
          title: "No finishing line in sight"
          body: "If nobody has said what good looks like, you can never be sure you have done enough. So you do a bit of everything and wait to hear which bit was wrong. That uneasy feeling may come from a gap in the instructions more than any gap in you."
        action:
          title: "Offer a draft of your own job"
          body: "People find it easier to correct a list than to produce one. Send whoever you answer to the three things you take to be your priorities this week, ending with ‘Tell me if I have these wrong.’ Then work to them."
          goal: { title: "Confirm my top three priorities", category: career, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "A role with blurry edges"
        meaning: "The core of your job is clear, but its limits are less so."
        motifs: [path, reeds]
        insight:
          title: "The jobs that belong to nobody"
          body: "You know your main work well enough. The trouble lies at the borders, where a task might be yours or someone else’s. Such tasks drift towards whoever minds most about seeing them undone, and after the second time they tend to stay."
        action:
          title: "End with who does what"
          body: "Before a conversation about work breaks up, ask, ‘So who is doing this, and by when?’ Then let the silence run for a few seconds without volunteering. It is a small awkwardness that saves a good deal of doubled or dropped effort."
          goal: { title: "Settle who owns a stray task", category: career, perWeek: 1 }
      - id: high
        from: 4
        label: "Sure of your role"
        meaning: "You know what your job covers and what matters most in it."
        motifs: [cairn, path]
        insight:
          title: "You can mark your own work"
          body: "At the end of a day you can tell whether it went well without waiting for anyone’s verdict. You can also say ‘that one is not mine’ with an easy conscience. Both spare you a lot of the background worry that vaguer jobs produce."
        action:
          title: "Call the day done"
          body: "Since you know what counts, use it to close the day. Name the main thing you were there to do, confirm that it has moved forward, and tell yourself that this is enough. Loose ends are easier to leave once you have said so."
          goal: { title: "Name what I got done today", category: mind, perWeek: 3 }

  - key: change
    name: "How change is handled"
    group: "Working conditions"
    description: "How well you are warned, informed and heard about decisions that affect your work."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Changes land without warning"
        meaning: "Decisions about your work tend to reach you late and unexplained."
        motifs: [tree, lantern]
        insight:
          title: "Rumour fills the silence"
          body: "After a few surprises, every closed door starts to look like news. It is hard to put your heart into a plan that may be scrapped by Friday. If you have been called resistant to change, it may be the lack of notice that you object to."
        action:
          title: "Separate the known from the guessed"
          body: "Divide a page into what has actually been announced and what you have only heard or feared. Make plans from the first column. From the second, take the item that bothers you most and put it as a plain question to someone who would know."
          goal: { title: "Sort work facts from rumours", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Partly in the loop"
        meaning: "You hear about some changes in good time, and have a say in fewer."
        motifs: [birds, reeds]
        insight:
          title: "Told what, and left to work out how"
          body: "News generally reaches you, though often after the important parts are settled. You can see at once which detail will not work on an ordinary Tuesday, and wish someone had asked. Those deciding may simply be unaware of what you know."
        action:
          title: "Ask what is still open"
          body: "Make a habit of asking what is coming up and which parts are still undecided. Put your effort there, with one concrete example from your own day. Timing and practical details can often be shifted long after the main decision is fixed."
          goal: { title: "Ask what changes are coming", category: career, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Kept in the loop"
        meaning: "You usually get notice of changes, the reasons for them and a chance to respond."
        motifs: [bridge, windmill]
        insight:
          title: "Reasons make change lighter"
          body: "You may not like every decision, but you generally see it coming and know why it was made. That gives you time to grumble, think and prepare before it arrives. It also means you can let gossip go by without needing to chase it."
        action:
          title: "Pass the news along"
          body: "Information seldom reaches everyone equally. Think of who tends to miss it, perhaps a part-timer, a supplier or someone on another shift, and bring them up to date with whatever you are free to share. Include the reason as well as the decision."
          goal: { title: "Update someone who missed the news", category: social, perWeek: 1 }

items:
  - { scale: general-exhaustion, text: "A full night in bed leaves me as tired as before." }
  - { scale: detachment, text: "I care how my work turns out.", reverse: true }
  - { scale: work-exhaustion, text: "After work, even making a simple meal feels beyond me." }
  - { scale: foggy-thinking, text: "I go over simple work instructions several times before they sink in." }
  - { scale: people-fatigue, text: "My heart sinks at one more request from the people my work is for." }
  - { scale: frayed-emotions, text: "A minor hitch at work brings me close to tears or shouting." }
  - { scale: general-exhaustion, text: "Small chores at home feel like a huge effort." }
  - { scale: work-exhaustion, text: "I spend my days off recovering from my job." }
  - { scale: detachment, text: "When I see something at work that needs fixing, I think, ‘Why bother?’" }
  - { scale: people-fatigue, text: "I have plenty of patience for the people my work is for.", reverse: true }
  - { scale: foggy-thinking, text: "Halfway through a task, I lose track of what I was doing." }
  - { scale: frayed-emotions, text: "While working, I am snappier than I mean to be." }
  - { scale: work-exhaustion, text: "I run out of steam long before my working day is over." }
  - { scale: general-exhaustion, text: "My body feels fresh and ready for the day.", reverse: true }
  - { scale: people-fatigue, text: "I put off replying to people who need my work, because I can’t face them." }
  - { scale: detachment, text: "Good news about my work leaves me cold." }
  - { scale: frayed-emotions, text: "I can laugh off the small annoyances of a working day.", reverse: true }
  - { scale: foggy-thinking, text: "The facts I need for my job come to mind easily.", reverse: true }
  - { scale: general-exhaustion, text: "I drop plans I would enjoy because I have no energy for them." }
  - { scale: people-fatigue, text: "It takes all my effort to be pleasant to the people my work is for." }
  - { scale: work-exhaustion, text: "One evening is enough for me to recover from a day’s work.", reverse: true }
  - { scale: foggy-thinking, text: "Even easy work decisions make my mind go blank." }
  - { scale: detachment, text: "I have to fake the interest I show in my work." }
  - { scale: frayed-emotions, text: "One awkward moment at work leaves me shaken for hours." }
  - { scale: workload, text: "New work arrives faster than I can clear it." }
  - { scale: control, text: "I choose the order in which I tackle my tasks." }
  - { scale: manager-support, text: "Whoever I answer to notices the effort I put in." }
  - { scale: friction, text: "Someone I deal with at work talks down to me." }
  - { scale: peer-support, text: "There is a workmate I could call on if I fell behind." }
  - { scale: role-clarity, text: "I can tell which of my tasks matters most." }
  - { scale: change, text: "News that affects my work reaches me in good time." }
  - { scale: workload, text: "My work fits into the hours meant for it.", reverse: true }
  - { scale: manager-support, text: "I feel safe giving bad news to whoever I answer to." }
  - { scale: control, text: "My working day is mapped out for me, minute by minute.", reverse: true }
  - { scale: peer-support, text: "I swap tips with people who do work like mine." }
  - { scale: friction, text: "The people I deal with at work stay polite, even under pressure.", reverse: true }
  - { scale: change, text: "I rely on rumour or guesswork to know what lies ahead for my job.", reverse: true }
  - { scale: role-clarity, text: "I have to guess whether a task is mine or someone else’s.", reverse: true }
  - { scale: control, text: "I can shift my work around when life outside it needs me." }
  - { scale: workload, text: "I rush from one task to the next with no breathing space." }
  - { scale: friction, text: "I tread carefully at work to avoid setting someone off." }
  - { scale: manager-support, text: "Whoever I answer to brushes my concerns aside.", reverse: true }
  - { scale: role-clarity, text: "I know what a good result looks like before I start a task." }
  - { scale: peer-support, text: "I feel on my own with the hard parts of my job.", reverse: true }
  - { scale: change, text: "I understand the reasons behind decisions that affect my work." }
  - { scale: workload, text: "Keeping up means cutting corners that I would rather not cut." }
  - { scale: manager-support, text: "Whoever I answer to makes sure I have what the job needs." }
  - { scale: control, text: "On an off day, I am free to switch to lighter tasks." }
  - { scale: role-clarity, text: "I get mixed messages about what my job involves.", reverse: true }
  - { scale: friction, text: "Someone I deal with at work takes their temper out on me." }
  - { scale: change, text: "My view counts in plans for the future of my work." }
  - { scale: peer-support, text: "A workmate asks how I am getting on, and means it." }
