id: stress-and-coping
version: 1
revision: 1
title: "Stress and coping"
area: mental
access: premium
icon: help-buoy
minutes: 7
scoring: mean
lead: total
purpose: "How much pressure you have been under this month, and which of fourteen ways of coping you lean on."
audience: "Any adult."
instructions: "Think about the last month. Some statements ask how it has felt, and the rest ask what you did when something was stressful, large or small. Answer for what you really did, whether or not it helped."
recallPeriod: "last month"
prompt: "When something is stressful…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Perceived stress and coping · Cohen, 1983; Carver, 1989"
  measures: "How overloaded and how capable you have felt, which together make your stress total, and how often you use fourteen ways of coping."
  origin: "We wrote these questions ourselves, following research on the Perceived Stress Scale and the COPE inventory."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions. Each way of coping has only three, so read those scores as rough."
  sample: "None. Your scores are not compared with other people’s, and the bands are descriptions rather than tested cut-offs."
  limits:
    - "Whether a way of coping helps depends on the situation, above all on whether the problem can be changed."
    - "High stress often reflects what you are facing more than how well you are coping."
    - "It does not ask about alcohol or drugs. If you are relying on them to get through, a doctor can help."
    - "This is a picture of one month, and it is not a diagnosis."
  sources:
    - citation: "Cohen, Kamarck & Mermelstein (1983). A global measure of perceived stress. Journal of Health and Social Behavior, 24, 385–396."
      url: "https://doi.org/10.2307/2136404"
    - citation: "Carver, Scheier & Weintraub (1989). Assessing coping strategies: a theoretically based approach. Journal of Personality and Social Psychology, 56, 267–283."
      url: "https://doi.org/10.1037/0022-3514.56.2.267"

scales:
  - key: total
    name: "Stress"
    description: "How far the demands of the last month have outrun your sense of being able to meet them."
    direction: higher-worse
    parts: [overload]
    reversedParts: [capability]
    bands:
      - id: low
        from: 1
        label: "A manageable month"
        meaning: "You have mostly felt equal to what life has asked of you."
        motifs: [jetty, wildflowers]
        insight:
          title: "There is slack in the rope"
          body: "A late train or a surprise bill has been annoying this month without bringing the whole day down. That is what spare capacity feels like. It is easy to mistake for room to take on more, when it is the very thing that has been absorbing the shocks."
        action:
          title: "Book an evening of nothing"
          body: "Mark one evening a week as taken, and plan nothing for it. When a request comes in for that slot, you are busy. If the week goes wrong you have somewhere to put the overflow, and if it goes well you have a free night."
          goal: { title: "Keep one evening unplanned", category: mind, perWeek: 1 }
      - id: middle
        from: 2.4
        label: "Stretched at times"
        meaning: "You have been keeping up, with spells when it felt like too much."
        motifs: [reeds, windmill]
        insight:
          title: "Fine, provided nothing else happens"
          body: "The week works as long as every piece of it behaves. You may be telling yourself that things will calm down after this deadline or that visit, and you may have said so last month too. Pressure like this is bearable when there are real gaps in it."
        action:
          title: "Give the day an ending"
          body: "Choose a time after which nothing more will be dealt with. Spend two minutes listing what is left for tomorrow, then mark the change with something physical, like a shower, different clothes or a walk to the corner and back."
          goal: { title: "Close the day at a set time", category: mind, perWeek: 4 }
      - id: high
        from: 3.3
        label: "Under a lot of strain"
        meaning: "Demands have often felt greater than what you had to meet them with."
        motifs: [cabin, reeds]
        insight:
          title: "When the dropped spoon is too much"
          body: "You hold it together through the big things and then nearly cry over a missing lid. That is how a full load behaves. Under this much strain, people tend to cut sleep, meals and friends to make time, and those were what made the load possible to carry."
        action:
          title: "Take one thing off"
          body: "Go through the coming week and find one commitment to cancel, postpone or hand to somebody else. Send that message now. Give the time it frees to sleep, food or a person you like, and defend it from the rest of the list."
          goal: { title: "Drop or hand over one commitment", category: mind, perWeek: 1 }
      - id: very-high
        from: 4.1
        label: "Carrying too much"
        meaning: "You have felt overwhelmed for most of the month, and you deserve some help with it."
        support: distress
        motifs: [cabin, lantern]
        insight:
          title: "Past what better habits can fix"
          body: "Your answers describe a month of being swamped nearly all the time. From there, everything looks equally urgent and even asking for help seems like one more job. Anybody has a limit. Reaching yours says a great deal about the load, and it can get lighter once it is shared."
        action:
          title: "Show someone the whole pile"
          body: "Sit down with one person and tell them everything that is on you, then let them help choose what can wait. Make an appointment with a doctor or counsellor too, particularly if your sleep, health or mood is suffering. Each day, stop completely for five minutes."
          goal: { title: "Stop completely for five minutes", category: body, perWeek: 5 }
  - key: overload
    name: "Feeling overloaded"
    description: "How often life has felt like more than you could keep up with."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Room to breathe"
        meaning: "You have seldom felt swamped in the last month."
        motifs: [birds, jetty]
        insight:
          title: "One thing at a time"
          body: "Lately your problems have had the manners to queue. You can eat lunch without doing sums about the afternoon. Whether you arranged this or got lucky, it is worth noticing what is absent just now, so that you recognise it when it starts creeping back."
        action:
          title: "Do a favour for a busier you"
          body: "Use a calm half hour on something that would be miserable in a crisis. Freeze a spare dinner, back up your phone or renew the document that runs out in spring. Some future bad week will be a little less bad."
          goal: { title: "Do one job before it is urgent", category: growth, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Swamped on some days"
        meaning: "At times the demands on you have piled up faster than you could clear them."
        motifs: [boat, reeds]
        insight:
          title: "Your week has a bottleneck"
          body: "The pressure probably isn’t spread evenly. It bunches in the hour before everyone leaves the house, or on the day when two duties overlap. A couple of those pinch points can make an entire week feel frantic, even though much of it was quite ordinary."
        action:
          title: "Widen the tightest spot"
          body: "Identify the most frantic regular hour you have, and move one task out of it. Pack the bag the night before, shift the call, or make that the evening you eat something from the freezer. Leave the rest of the week alone."
          goal: { title: "Move one task out of my rush hour", category: mind, perWeek: 3 }
      - id: high
        from: 3.6
        label: "Often swamped"
        meaning: "For much of the month, there has been more coming at you than you could deal with."
        motifs: [stepping-stones, cabin]
        insight:
          title: "Whatever you do, you are neglecting something"
          body: "While you answer one demand, five others tap you on the shoulder, so even a hard-working day ends in a feeling of being behind. Part of the exhaustion comes from simply holding it all in mind, for fear that anything you stop thinking about will drop."
        action:
          title: "Empty your head on to a page"
          body: "Take ten minutes to list everything you are carrying, large and small. Circle no more than three for today and fold the page so that only those show. The paper can remember the others, which is one job fewer for you."
          goal: { title: "Choose just three things for today", category: mind, perWeek: 5 }
  - key: capability
    name: "Feeling able to cope"
    description: "How often you have trusted yourself to deal with what came up."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Confidence worn thin"
        meaning: "You have seldom felt able to deal with what was in front of you."
        motifs: [lantern, stepping-stones]
        insight:
          title: "Even the easy things look steep"
          body: "A phone call that you would once have made without thinking now sits there for days. When you have been depleted for a while, it can seem that you have lost the ability itself. More often the ability is still there and the fuel has run low."
        action:
          title: "Finish something tiny"
          body: "Early in the day, do one job that takes under five minutes and has a definite end, like washing the pan or paying the small bill. Stop and look at it, done. Confidence tends to come back by way of finished things, and size hardly matters."
          goal: { title: "Finish one five-minute job", category: growth, perWeek: 5 }
      - id: middle
        from: 2.6
        label: "Coping, with some doubts"
        meaning: "You have felt capable on some days and unsure on others."
        motifs: [path, boat]
        insight:
          title: "You cope better than you forecast"
          body: "Beforehand you think, ‘I don’t know how I’ll get through this.’ Afterwards you are already on to the next worry, so the fact that you did get through never gets recorded. Your confidence may be running some way behind your actual track record."
        action:
          title: "Check last week’s forecast"
          body: "Each Friday, look back at whatever you were dreading on Monday. How did it go, and what did you do that helped? Say the answer aloud or tell somebody. After a few weeks you will have evidence to quote at the next bout of doubt."
          goal: { title: "Look back at what I got through", category: mind, perWeek: 1 }
      - id: high
        from: 3.7
        label: "Confident about coping"
        meaning: "You have generally trusted yourself to handle things."
        motifs: [lighthouse, tree]
        insight:
          title: "‘I’ll work something out’"
          body: "You don’t need to know the solution in order to believe that there will be one, and this takes much of the fright out of surprises. Capable people do attract extra loads, though. Being able to manage something is a separate question from whether it should be yours."
        action:
          title: "Ask what it will displace"
          body: "Before agreeing to the next thing that you could certainly handle, name what would make way for it: an evening, a run, some patience at home. If the trade looks poor, decline, even though you would have coped."
          goal: { title: "Count the cost before taking more on", category: career, perWeek: 1 }
  - key: active-coping
    name: "Taking action"
    group: "Tackling the problem"
    description: "How readily you do something practical about what is troubling you."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Slow to make the first move"
        meaning: "Under stress, you seldom go straight at the problem."
        motifs: [stepping-stones, jetty]
        insight:
          title: "Three weeks of dread, one short call"
          body: "Stress seems to press your pause button. The thing sits at the edge of every day, and when you finally deal with it, it often takes minutes. You end up paying for the problem many times over in advance, and only once in actual effort."
        action:
          title: "Do only the opening move"
          body: "Reduce the problem to its first physical step: find the number, open the letter, type the greeting. Do that much and give yourself full permission to stop. Quite often you will carry on, and if you don’t, tomorrow starts further along."
          goal: { title: "Take the first step on a problem", category: growth, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Acts once it is pressing"
        meaning: "You tackle some problems promptly and let others wait."
        motifs: [windmill, path]
        insight:
          title: "Loud problems get served first"
          body: "A burst pipe gets your immediate attention. A vague unease about money or a friendship can wait for months, because it never has a deadline. You are good at acting once the next step is obvious, so the lingering problems are likely to be the shapeless ones."
        action:
          title: "Give a quiet problem a date"
          body: "Choose something that has nagged for weeks without ever becoming urgent. Put twenty minutes for it in your calendar and tell someone when that is. A made-up deadline is much harder to ignore once it has a witness."
          goal: { title: "Spend 20 minutes on a nagging problem", category: growth, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Tackles problems promptly"
        meaning: "Your usual answer to stress is to do something about its cause."
        motifs: [waterfall, windmill]
        insight:
          title: "Doing is how you calm down"
          body: "Bad news has barely landed before you are on the phone. Many of your problems never get the chance to grow. The hardest situations for you are probably those with nothing to be done, such as waiting for results, when all that readiness has nowhere to go."
        action:
          title: "Sort before you solve"
          body: "When the urge to act strikes, ask whether anything you do today can change the outcome. If so, go ahead. If it can’t, give the energy to something physical and unrelated, like weeding or a brisk walk, and leave the chasing email unsent."
          goal: { title: "Ask ‘can I change this today?’", category: mind, perWeek: 3 }
  - key: planning
    name: "Making a plan"
    group: "Tackling the problem"
    description: "How often you think through steps and options before you act."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Meets trouble unplanned"
        meaning: "You tend to deal with stress as it comes, without mapping it out."
        motifs: [boat, birds]
        insight:
          title: "Whatever is nearest comes first"
          body: "You improvise, and for small troubles that is quick and often good enough. A big one, left as a single lump, can feel as though all of it needs doing right now. Much of the comfort of a plan lies in learning which parts can be ignored until Thursday."
        action:
          title: "Now, next, later"
          body: "On the back of an envelope, put those three words and one step beside each. That is the entire plan, and it should take two minutes. When the first step is done, move the others up and add another."
          goal: { title: "Sketch a three-step plan", category: growth, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Plans in outline"
        meaning: "You usually have a rough idea of what to do, with the details left open."
        motifs: [path, cairn]
        insight:
          title: "A what without a when"
          body: "You generally know what ought to happen: speak to the landlord, sort out the budget. Because the plan lives in your head, it has to be thought through again each time you remember it. That can feel like planning, while working much more like worrying."
        action:
          title: "Pin it to a moment"
          body: "Take one intention and attach it to a time and place: ‘After lunch tomorrow, at the kitchen table, I ring the bank.’ Add what you will do if they don’t pick up. Then you can stop reminding yourself until lunch."
          goal: { title: "Give one intention a time and place", category: growth, perWeek: 3 }
      - id: high
        from: 3.9
        label: "Maps a way through"
        meaning: "Under stress you reliably work out steps and fallbacks."
        motifs: [cairn, lighthouse]
        insight:
          title: "Better as soon as there is a list"
          body: "Nothing has changed yet, but once the steps are in order you can breathe. People are glad of you in a house move or a family emergency. The relief is so real that it can tempt you to plan again when what is needed is step one."
        action:
          title: "Stop at plan B"
          body: "Allow yourself a main plan and a single fallback, then carry out something from the first before you get up. If your mind offers plans C and D later on, tell it that you will design those if the day ever comes."
          goal: { title: "End each plan by starting it", category: growth, perWeek: 2 }
  - key: prioritising
    name: "Clearing the decks"
    group: "Tackling the problem"
    description: "How far you set other things aside to concentrate on one problem."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Keeps every plate spinning"
        meaning: "You carry on with everything else while dealing with a problem."
        motifs: [windmill, birds]
        insight:
          title: "Business as usual, plus a crisis"
          body: "Even in a dreadful week you bake for the fair and answer every message. Keeping normal life going can be steadying. It also means that the problem gets only your leftovers, and that nobody around you can tell anything is wrong."
        action:
          title: "Draw up a reduced service"
          body: "Decide which three routine things could lapse in a hard week with no real harm: ironing, say, or cooking from scratch. When trouble next arrives, suspend them without further debate, and give that time to the thing that needs it."
          goal: { title: "Let one routine job wait", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Sets a few things aside"
        meaning: "You drop a few things to deal with a problem, and keep others going."
        motifs: [stepping-stones, heron]
        insight:
          title: "Look at what gets dropped"
          body: "You do clear some space when things get hard. The question is whose. For many people the swim and the coffee with a friend go first, because cancelling them upsets nobody important, while far less valuable obligations sail through untouched."
        action:
          title: "Cancel a duty before a pleasure"
          body: "Next time you need to free an hour, look first at the things you do only because they are expected. Excuse yourself from one of those, and keep the activity that restores you. You will bring more to the problem afterwards."
          goal: { title: "Keep one thing that restores me", category: body, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Drops everything to fix it"
        meaning: "A problem gets your whole attention until it is dealt with."
        motifs: [heron, path]
        insight:
          title: "Into the tunnel"
          body: "When something is wrong, the rest of life goes dim. That concentration can crack a short, sharp problem in a day. With one that runs for months, you may come out to find an empty fridge, a pile of post and friends wondering what they did."
        action:
          title: "Come up for air daily"
          body: "While you are deep in a problem, set an alarm for one half hour of ordinary life. Eat at a table, look at the post and tell someone, ‘I’m buried this week, but thinking of you.’ Then go back down if you need to."
          goal: { title: "Take half an hour for ordinary life", category: body, perWeek: 5 }
  - key: restraint
    name: "Biding your time"
    group: "Tackling the problem"
    description: "How often you deliberately wait for the right moment before acting."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Not one to bide time"
        meaning: "You seldom hold back on purpose when something is stressful."
        motifs: [waterfall, boat]
        insight:
          title: "Anything to have it settled"
          body: "An open question itches, so you may take the first offer or answer the upsetting email on the spot. At least you are never left wondering. Now and then, though, the next morning brings a fact that would have changed your reply, or solves the thing without you."
        action:
          title: "Send a holding reply"
          body: "When you are pressed for a response and your pulse is up, answer with ‘Got this, I’ll come back to you tomorrow.’ It scratches the itch to do something, and leaves the real decision to a version of you who has slept."
          goal: { title: "Sleep on one stressful decision", category: mind, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Can wait, up to a point"
        meaning: "You sometimes hold off for a better moment, and sometimes can’t."
        motifs: [jetty, reeds]
        insight:
          title: "Patient until somebody pushes"
          body: "Left to yourself, you can let a situation develop. It gets harder when another person is anxious for an answer, and their hurry starts to feel like your own. A good many things marked urgent turn out to be somebody else’s wish to stop thinking about them."
        action:
          title: "Find the real deadline"
          body: "When you feel rushed, ask, ‘When do you actually need to know?’ The answer is often days later than the tone suggested. Take some of that time, and use it to get the one piece of information you are missing."
          goal: { title: "Ask when an answer is really needed", category: career, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Waits for the right moment"
        meaning: "You usually hold back until you judge that the time is right."
        motifs: [heron, jetty]
        insight:
          title: "You let the mud settle"
          body: "While others fire off replies, you wait to see what is really there, and you seldom make a bad situation worse. The difficulty is that wise waiting and nervous waiting look alike. With the wise kind, you can say exactly what you are waiting for."
        action:
          title: "Name your green light"
          body: "For anything you are holding off on, finish the sentence ‘I’ll act when…’ with an event or a date. Let anyone affected know as well, since from where they stand your patience may be hard to tell from having forgotten."
          goal: { title: "Set a date for something on hold", category: growth, perWeek: 1 }
  - key: practical-support
    name: "Asking for help"
    group: "Turning to others"
    description: "How readily you seek advice, information or a practical hand."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Works it out alone"
        meaning: "You rarely ask for advice or practical help under stress."
        motifs: [heron, boat]
        insight:
          title: "Forty tabs open"
          body: "You will spend an evening researching what somebody you know could have told you in five minutes. It has made you resourceful. It may also rest on a guess that asking is an imposition, when most people rather enjoy being consulted on what they know."
        action:
          title: "Ask a person before a search engine"
          body: "There is often somebody who deals with your kind of problem every working day: a pharmacist, a union rep, a free advice service. Work out who that is and put one specific question to them before you start researching. They may know of options that you would never think to look up."
          goal: { title: "Take a problem to someone who knows", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Tries alone, then asks"
        meaning: "You seek help with some problems, often after trying alone."
        motifs: [bridge, stepping-stones]
        insight:
          title: "Only the respectable problems"
          body: "You will happily ask about a boiler or a train route. Debt, a struggling child or being out of your depth at work may be another matter. The troubles that embarrass us are often the most common ones, and so the ones on which most good advice is going spare."
        action:
          title: "Ask while it is still messy"
          body: "Take something you were planning to mention once you had it under control, and raise it now with someone who has been there. ‘How did you handle this?’ is an easy way in. Early advice has more options to work with."
          goal: { title: "Ask for advice early", category: social, perWeek: 1 }
      - id: high
        from: 3.6
        label: "Knows who to ask"
        meaning: "You readily draw on other people’s knowledge and help."
        motifs: [bridge, birds]
        insight:
          title: "Your first thought is a name"
          body: "Faced with something new, you wonder who has dealt with it before. That saves you from many beginners’ mistakes and makes people feel useful. Ask enough of them, however, and you can end up with five confident, conflicting answers and less idea what you think."
        action:
          title: "Make your own guess first"
          body: "Before canvassing opinions, note in a line what you would do if nobody were available. Then consult two people at most. Comparing their advice with your guess shows you where you needed help, and how often you already knew."
          goal: { title: "Note my own view before asking", category: growth, perWeek: 1 }
  - key: emotional-support
    name: "Seeking comfort"
    group: "Turning to others"
    description: "How readily you turn to someone for understanding when things are hard."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Carries stress privately"
        meaning: "You seldom look to others for comfort under stress."
        motifs: [cabin, heron]
        insight:
          title: "Nobody knows it is a bad week"
          body: "The worse things get, the less anyone hears from you. Calls go to voicemail until you can sound like yourself again. Perhaps talking seems pointless when it can’t fix anything. What it can change is whether you are alone while the thing remains unfixed."
        action:
          title: "Company without the interview"
          body: "Tell someone, ‘It’s been a rough week. I don’t want to go into it, but I’d like some company.’ Then walk, cook or watch something together. If there is nobody to ask just now, a listening line or peer group counts too."
          goal: { title: "Seek company on a hard day", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Opens up if asked"
        meaning: "You accept comfort at times, though you may not go looking for it."
        motifs: [lantern, swans]
        insight:
          title: "Waiting for the second ‘How are you?’"
          body: "The first one gets ‘Oh, fine, busy.’ If somebody asks again and means it, out it all comes, and you feel better. So your support depends rather a lot on other people’s powers of detection, and you may be more convincing than you realise."
        action:
          title: "Drop a bigger hint"
          body: "Swap your automatic ‘fine’ for something a notch truer, such as ‘Honestly, I’ve had better weeks.’ It leaves the other person free to ask more or just be kind, and you no longer depend on their guessing."
          goal: { title: "Answer more truly than ‘fine’", category: social, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Reaches out for comfort"
        meaning: "You readily let people support you when things are hard."
        motifs: [campfire, swans]
        insight:
          title: "Halved by the telling"
          body: "Twenty minutes with the right person and the same problem looks a size smaller. Letting yourself be comforted is a skill, and it usually deepens the friendship too. The talks that help most tend to move somewhere, while a few just go round and leave you both stirred up."
        action:
          title: "Finish facing forwards"
          body: "As a heart-to-heart winds down, say one thing you will do next, even if it is only having a bath. Then turn to their life for a while. You both get to hang up feeling that the conversation arrived somewhere."
          goal: { title: "End a heart-to-heart with a next step", category: social, perWeek: 1 }
  - key: venting
    name: "Letting it out"
    group: "Turning to others"
    description: "How freely you show and release your feelings under stress."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Stress barely shows"
        meaning: "You seldom cry, rant or otherwise let off steam."
        motifs: [tree, heron]
        insight:
          title: "Calm on the surface"
          body: "People may tell you how well you are taking it. Sometimes they are right, and nobody needs to rant in order to be healthy. At other times the strain just uses a different exit, such as a tight neck, a short night or a stomach that won’t settle."
        action:
          title: "Ask your shoulders"
          body: "At the end of a demanding day, check your jaw, shoulders and stomach before deciding that you are unaffected. If they are clenched, give them ten minutes of stretching, swimming or singing along to something. No discussion of feelings is required."
          goal: { title: "Check my body for tension", category: body, perWeek: 3 }
      - id: middle
        from: 2.5
        label: "Lets off steam sometimes"
        meaning: "You hold feelings in for some of the time and release them at others."
        motifs: [reeds, waterfall]
        insight:
          title: "Saved up for home"
          body: "You can be gracious all day to the people causing the stress and then let fly about it the moment you feel safe. That is a kind of compliment to whoever is there. From their side, it may be hard to tell whether you are upset near them or with them."
        action:
          title: "Put a label on the rant"
          body: "Start with ‘This isn’t about you, and I don’t need it solved. Can I have five minutes?’ Your listener can then relax and take your side. On your own, a voice note that you delete afterwards does a similar job."
          goal: { title: "Ask before I let off steam", category: social, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Feels stress out loud"
        meaning: "Your feelings come out quickly and fully when you are under pressure."
        motifs: [waterfall, campfire]
        insight:
          title: "Nobody has to guess"
          body: "A good cry or a proper rant can clear your weather in minutes, and people always know where they stand. Retelling is a bit different. By the fourth account of the same outrage, you may find that you are as worked up as when it happened."
        action:
          title: "Follow the storm with something slow"
          body: "Have your say once, in full. Then, before telling anybody else, spend ten minutes on something that brings your pulse down, like a stroll or washing up in warm water. See whether the story still needs another outing."
          goal: { title: "Wind down after a rant or a cry", category: body, perWeek: 2 }
  - key: reinterpretation
    name: "Finding another angle"
    group: "Changing how you see it"
    description: "How often you find something useful or hopeful in a difficulty."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Seldom looks for an upside"
        meaning: "You seldom look for an upside or a lesson in a hard situation."
        motifs: [heron, lantern]
        insight:
          title: "No silver linings, thank you"
          body: "Being told that everything happens for a reason probably makes you want to leave the room. Some things are simply bad, and you are honest about that. With everyday setbacks, though, the first reading is often the bleakest, and there may be others that are just as true."
        action:
          title: "Add an ‘and’"
          body: "Keep your complaint exactly as it is and extend it with one more fact: ‘The interview went badly, and now I know what they ask.’ The second half has to be something you believe. Save this for ordinary setbacks, and leave real losses alone."
          goal: { title: "Find one useful fact in a setback", category: mind, perWeek: 2 }
      - id: middle
        from: 2.6
        label: "Sees the upside later"
        meaning: "You can find meaning in a difficulty, usually once it has eased."
        motifs: [path, wildflowers]
        insight:
          title: "Hindsight is your strong suit"
          body: "You can name a job you didn’t get or a plan that collapsed and say that it worked out for the best. In the thick of the current one, no such thought is available. It is worth remembering that those earlier episodes felt just as pointless at the time."
        action:
          title: "Tell it from next year"
          body: "Describe a present difficulty in the past tense, as you might over dinner twelve months from now. ‘That was the spring when…’ Notice which details have dropped out of the story, and what you hope to say that you did."
          goal: { title: "View a problem from a year ahead", category: mind, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Finds the useful angle"
        meaning: "You readily see what a difficulty might teach or make possible."
        motifs: [wildflowers, balloon]
        insight:
          title: "A missed train is time to read"
          body: "You turn a setback over until you find a side that you can use, often within minutes. It makes you hard to keep down. Just watch that the talent doesn’t make a bad arrangement bearable for longer than it should be. Some situations need changing more than reframing."
        action:
          title: "Give the loss its minute"
          body: "Before you look for the good in something, say plainly what it cost: ‘I really wanted that.’ Stay there for a few breaths. If the same thing keeps needing a bright side, ask what it would take to stop it happening."
          goal: { title: "Let myself admit a disappointment", category: mind, perWeek: 1 }
  - key: acceptance
    name: "Accepting what is"
    group: "Changing how you see it"
    description: "How readily you stop fighting facts that you cannot change."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Wrestles with the facts"
        meaning: "You find it hard to stop protesting at what has already happened."
        motifs: [waterfall, stepping-stones]
        insight:
          title: "‘This shouldn’t be happening’"
          body: "You may well be right that it shouldn’t. But the traffic jam or the decision stays put, and you have the argument to carry as well as the thing itself. Accepting a fact leaves you free to dislike it, and to work on what comes next."
        action:
          title: "Begin with ‘Given that’"
          body: "Practise on small annoyances. State the fact flatly and follow it with a question: ‘Given that the train is cancelled, what would make the next hour decent?’ Unclench your hands as you say it. You may have to repeat it, which is normal."
          goal: { title: "Meet an annoyance with ‘What now?’", category: mind, perWeek: 3 }
      - id: middle
        from: 2.6
        label: "Comes to terms in time"
        meaning: "You get to acceptance, usually after a period of resisting."
        motifs: [reeds, path]
        insight:
          title: "Accepted on Monday, reopened by Wednesday"
          body: "You make your peace with something, and then a chance remark sets off the if-onlys again. It can feel like being back at the start. Coming to terms usually does go in loops, and the sign of progress is that each visit is a little shorter."
        action:
          title: "Do one thing that assumes it is true"
          body: "Let your hands go ahead of your feelings. Change the date in the calendar, return the kit or tell one more person the news. Each small practical act settles the matter a bit further than thinking about it again would."
          goal: { title: "Take one step to adjust to a change", category: growth, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Works with what is"
        meaning: "You readily take unchangeable things as your starting point."
        motifs: [tree, reeds]
        insight:
          title: "You put the umbrella up"
          body: "While others are still objecting to the rain, you have adjusted. Little of your energy goes on wishing things otherwise. The one risk in adapting so well is filing something under ‘can’t be helped’ when a complaint or a second opinion might have helped it."
        action:
          title: "Try the handle once"
          body: "Think of something you have been putting up with as a fact of life: a fee, a rota, a noise. Make a single enquiry about whether it could be different. If the answer is no, you can go back to accepting it with a clear mind."
          goal: { title: "Question one thing I put up with", category: growth, perWeek: 1 }
  - key: humour
    name: "Seeing the funny side"
    group: "Changing how you see it"
    description: "How often you use laughter to take the edge off a difficulty."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Serious under stress"
        meaning: "You seldom joke about something while it is troubling you."
        motifs: [lighthouse, cairn]
        insight:
          title: "It isn’t funny yet"
          body: "When something is wrong you give it your full, straight-faced attention, and other people’s quips can feel like not caring. Often they are just frightened in a different style. You needn’t laugh at your troubles, though a long stretch with no laughter at all is wearing."
        action:
          title: "Laugh at something else entirely"
          body: "In a heavy week, leave the problem its dignity and spend twenty minutes with a comedy, a book or a friend that reliably gets you. The difficulty will be treated just as seriously afterwards, by someone slightly more rested."
          goal: { title: "Take a twenty-minute comedy break", category: mind, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Laughs once the worst is over"
        meaning: "You can joke about some stresses, given a little distance."
        motifs: [birds, boat]
        insight:
          title: "Today’s disaster, next month’s anecdote"
          body: "Some of your best stories were horrible at the time: the wrong airport, the flooded kitchen. The first moment that you can tell one for laughs is often the moment you know you have survived it. For you, humour works as a sign of recovery."
        action:
          title: "Collect the detail now"
          body: "In the middle of the next minor fiasco, look around for the bit that will make the story: the hold music, the one shoe. Send it to a friend as a live report. You may get some of the relief ahead of schedule."
          goal: { title: "Spot the absurd detail in a bad day", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Jokes through the worst"
        meaning: "Laughter is one of your main ways of bearing pressure."
        motifs: [balloon, campfire]
        insight:
          title: "Funniest in the waiting room"
          body: "The worse things get, the better your material. It gives you some power over events and lets everyone around you breathe. It can be such a good performance that people go home reassured, without ever finding out that you were scared."
        action:
          title: "Follow the joke with the truth"
          body: "With one person you trust, let the laugh finish and then add, ‘Seriously, though, it’s been hard.’ Leave a pause and resist filling it. You keep the humour, and they get a chance to be more than your audience."
          goal: { title: "Follow a joke with how I really feel", category: social, perWeek: 1 }
  - key: faith
    name: "Drawing on faith"
    group: "Changing how you see it"
    description: "How often you turn to religious or spiritual belief and practice under stress."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Seldom turns to faith"
        meaning: "Faith or spiritual practice plays little part in how you handle stress."
        motifs: [tree, path]
        insight:
          title: "Your footing is elsewhere"
          body: "When trouble comes, you look to people, facts or your own resources, and there is no gap in that which needs filling. You may have your own ways of feeling part of something larger, such as a coastline, a piece of music or a clear night."
        action:
          title: "Visit something bigger than the problem"
          body: "Take a worry to a place that dwarfs it: a hilltop, an old tree, a museum case of things made thousands of years ago. Stay for ten minutes without trying to solve anything. A change of scale asks for no beliefs at all."
          goal: { title: "Visit a place that gives perspective", category: mind, perWeek: 1 }
      - id: middle
        from: 2
        label: "Turns to faith at times"
        meaning: "Belief or ritual is a comfort that you draw on now and then."
        motifs: [lantern, jetty]
        insight:
          title: "Kept for the hardest nights"
          body: "You may go weeks without a spiritual thought and then find old words arriving in a hospital corridor. Perhaps you aren’t sure who you are addressing. Plenty of people hold faith in just this way, and the comfort doesn’t seem to wait for the questions to be settled."
        action:
          title: "Try it on an ordinary day"
          body: "Take whatever helps you in a crisis, be it a prayer, a candle or a few minutes in a quiet building, and do it once when nothing is wrong. See whether it has something to offer the everyday kind of pressure too."
          goal: { title: "Keep a small quiet ritual", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Anchored by faith"
        meaning: "Your beliefs and practice are a main source of strength under stress."
        motifs: [lighthouse, lantern]
        insight:
          title: "Somewhere to set it down"
          body: "When you have done all you can, you have a place to put the rest, and words that others have leaned on before you. That can be a deep steadiness. Feeling afraid or low in spite of it is no failure of belief, as most traditions are quick to say."
        action:
          title: "Pair the prayer with a step"
          body: "After bringing a trouble to your practice, stay a moment longer and ask which part is yours to do today. Then do that part. If you belong to a community, let one person in it know what you are carrying."
          goal: { title: "Pair prayer with one practical step", category: growth, perWeek: 3 }
  - key: distraction
    name: "Taking your mind off it"
    group: "Stepping away"
    description: "How often you turn to other activities to get a break from a problem."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Seldom seeks distraction"
        meaning: "You seldom use other activities to get a break from stress."
        motifs: [lighthouse, heron]
        insight:
          title: "Keeping watch on the problem"
          body: "Watching a film while something is unresolved may strike you as impossible, or faintly irresponsible. So nothing gets swept under your carpet. But attention tires like anything else, and the answer you have been straining for often turns up only after you have looked elsewhere."
        action:
          title: "Choose a break that needs your hands"
          body: "Television leaves too much room for thinking, so try something that takes real concentration: a new recipe, a jigsaw, a game with a ball. Give it half an hour. The problem will keep, and you can tell it when you will be back."
          goal: { title: "Take an absorbing half-hour break", category: mind, perWeek: 3 }
      - id: middle
        from: 2.5
        label: "Takes breaks from worry"
        meaning: "You sometimes switch to other things to get relief from stress."
        motifs: [boat, jetty]
        insight:
          title: "Some breaks pay better than others"
          body: "An hour in the garden and an hour of scrolling both take your mind off things, yet you come back from them in quite different shape. When you are stressed, the nearest distraction tends to win over the one that would have done you most good."
        action:
          title: "Put the good one within reach"
          body: "Work out which pastime really leaves you refreshed, and make it the easiest to start. Leave the novel on the sofa, the trainers by the door or the guitar out of its case. Put the charger somewhere inconvenient."
          goal: { title: "Take the break that refreshes me", category: mind, perWeek: 3 }
      - id: high
        from: 3.9
        label: "Escapes into other things"
        meaning: "Getting your mind elsewhere is one of your main responses to stress."
        motifs: [balloon, boat]
        insight:
          title: "The oven has never been so clean"
          body: "With something looming, you can become deeply interested in almost anything else. When there is nothing to do except wait, that is a real gift. When the problem needs you, it tends to sit just behind the fun, so that you get neither a solution nor a proper rest."
        action:
          title: "Ten minutes buys the evening"
          body: "Before you disappear into something pleasant, spend ten minutes facing the thing: read the letter, make the list, send the one message. Then go and enjoy yourself. Escapes are much better with nobody tapping on the window."
          goal: { title: "Face a problem for ten minutes", category: growth, perWeek: 3 }
  - key: denial
    name: "Looking the other way"
    group: "Stepping away"
    description: "How often you tell yourself that a problem is not really there."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Would rather know"
        meaning: "You usually let yourself see a problem for what it is."
        motifs: [lighthouse, path]
        insight:
          title: "You open the envelope"
          body: "For you, a bad number is easier to live with than an unknown one, so you tend to meet problems while they are still small. It can be baffling when someone close won’t look. Some people can only take in hard news a little at a time."
        action:
          title: "Know it once a day"
          body: "Facing facts can tip over into checking them constantly. For whatever you are monitoring at present, be it a balance, an inbox or the news, choose one time of day to look properly. Outside that time, count yourself informed."
          goal: { title: "Check a worry just once in the day", category: mind, perWeek: 4 }
      - id: middle
        from: 2
        label: "Has a blind spot or two"
        meaning: "You face most things, and play down a few."
        motifs: [reeds, lantern]
        insight:
          title: "‘It’s probably nothing’"
          body: "You are realistic about most of life, with perhaps one corner where you prefer the lights low: a noise in the car, a twinge, a statement left unread. You can usually find it by the little swerve your mind makes whenever the subject comes near."
        action:
          title: "Get one fact"
          body: "Go to the corner you have been avoiding and collect a single piece of information, such as the actual figure or the date of the first free appointment. You don’t have to fix anything today. A known quantity is generally easier company than a vague one."
          goal: { title: "Check one thing I have been avoiding", category: growth, perWeek: 1 }
      - id: high
        from: 3.3
        label: "Keeps bad news at bay"
        meaning: "You often get through by acting as though a problem were not there."
        motifs: [lantern, cabin]
        insight:
          title: "Not knowing takes work"
          body: "Carrying on as normal can get you through a shock, and there is no shame in needing that. Kept up for long, it means steering round more and more: certain letters, certain people, certain questions. Some part of you knows already, and is bearing it without any help."
        action:
          title: "Look with someone beside you"
          body: "Ask a calm friend or an advice service to be there while you open the post or say the thing aloud. Agree on fifteen minutes and something nice afterwards. If it concerns your health or safety, make that the first thing you look at."
          goal: { title: "Look at a hard thing with support", category: growth, perWeek: 1 }
  - key: giving-up
    name: "Giving up"
    group: "Stepping away"
    description: "How often stress makes you stop trying for something that you still want."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Keeps trying under strain"
        meaning: "Stress seldom makes you abandon what you are aiming for."
        motifs: [path, windmill]
        insight:
          title: "You ring back a fourth time"
          body: "A refusal or a setback tends to make you look for another way in, and you have probably won things by simply outlasting the obstacle. For someone like you, the harder skill is noticing when a goal has stopped being worth what it takes."
        action:
          title: "Set a review point"
          body: "For your most draining current effort, decide how much more time or money it gets before you take stock. When you reach that point, ask whether you still want the prize or only hate to lose. Either answer is useful."
          goal: { title: "Take stock of a draining effort", category: growth, perWeek: 1 }
      - id: middle
        from: 2
        label: "Loses heart at times"
        meaning: "Under enough pressure you sometimes stop trying, at least for a while."
        motifs: [boat, stepping-stones]
        insight:
          title: "‘Forget it, then’"
          body: "There comes a point, perhaps when the website loses your form for the second time, at which you want to throw in the whole project. It feels like a conclusion about the goal. Very often it is a report on your energy, and reads differently after a night’s sleep."
        action:
          title: "Call it a pause"
          body: "When you hit that point, stop, but cancel nothing and delete nothing. Say ‘That’s enough for today’ and choose a morning to look again. If you still want to quit when you are rested, you can do so with more confidence."
          goal: { title: "Return to something I paused", category: growth, perWeek: 1 }
      - id: high
        from: 3.3
        label: "Running out of fight"
        meaning: "You often stop trying because effort seems useless."
        motifs: [lantern, stepping-stones]
        insight:
          title: "Not trying hurts less"
          body: "After enough pushing at doors that stayed shut, letting things slide can be the only rest on offer. You may say that you don’t care, when it is closer to the truth that caring became too expensive. That is discouragement, and it can lift when something finally gives."
        action:
          title: "Go for one winnable thing"
          body: "Leave the biggest problem for now and choose a small one where effort is almost sure to pay. Get somebody to do it with you if you can. Should the sense of pointlessness have spread to most of life, please tell a doctor or counsellor."
          goal: { title: "Do one small, winnable task", category: growth, perWeek: 3 }

items:
  - { scale: overload, prompt: "In the last month…", text: "I woke up already feeling behind." }
  - { scale: capability, prompt: "In the last month…", text: "When a snag came up, I trusted myself to sort it out." }
  - { scale: overload, prompt: "In the last month…", text: "I felt pulled in more directions than I could go." }
  - { scale: capability, prompt: "In the last month…", text: "I had enough in reserve for what the day asked of me." }
  - { scale: overload, prompt: "In the last month…", text: "One more small demand felt like the last straw." }
  - { scale: capability, prompt: "In the last month…", text: "I could think clearly even when a lot was happening." }
  - { scale: overload, prompt: "In the last month…", text: "My days felt like lurching from one emergency to the next." }
  - { scale: capability, prompt: "In the last month…", text: "I ended the day feeling I had dealt with what mattered." }
  - { scale: overload, prompt: "In the last month…", text: "The pressure followed me into my time off." }
  - { scale: capability, prompt: "In the last month…", text: "After a difficult moment, I soon found my feet again." }
  - { scale: active-coping, text: "I make the call or send the message that gets things moving." }
  - { scale: emotional-support, text: "I seek out someone who makes me feel less alone with it." }
  - { scale: distraction, text: "I lose myself in a series, a game or my phone." }
  - { scale: planning, text: "I break the problem into steps and put them in order." }
  - { scale: humour, text: "I notice how absurd the whole thing is, and it makes me smile." }
  - { scale: denial, text: "I tell myself everything is fine when the signs say otherwise." }
  - { scale: practical-support, text: "I track down someone who knows more about it than I do." }
  - { scale: acceptance, text: "I take the facts as they are and start from there." }
  - { scale: prioritising, text: "I clear my diary for the next day or two." }
  - { scale: venting, text: "I have a good cry or a good rant." }
  - { scale: reinterpretation, text: "I ask myself what this might make possible." }
  - { scale: restraint, text: "I sleep on it before I respond." }
  - { scale: giving-up, text: "I decide it is hopeless and let things slide." }
  - { scale: faith, text: "I steady myself with a prayer or a spiritual ritual." }
  - { scale: planning, text: "I work out a fallback in case my first idea fails." }
  - { scale: venting, text: "People around me can see and hear how stressed I am." }
  - { scale: active-coping, text: "I fix whichever part I can that same day." }
  - { scale: acceptance, text: "I keep protesting inwardly about things that are already settled.", reverse: true }
  - { scale: distraction, text: "I start cleaning, sorting or pottering to keep the thoughts away." }
  - { scale: practical-support, text: "I ask someone to take a task off my hands." }
  - { scale: restraint, text: "I deliberately wait to see how things develop before making a move." }
  - { scale: humour, text: "I turn it into a funny story while it is still going on." }
  - { scale: giving-up, text: "I walk away from things I still want because trying feels useless." }
  - { scale: emotional-support, text: "I let someone close comfort me." }
  - { scale: prioritising, text: "I let chores and messages wait until the main problem is dealt with." }
  - { scale: faith, text: "I lean on a belief that something greater is holding me." }
  - { scale: denial, text: "I avoid any information that would make the problem real." }
  - { scale: reinterpretation, text: "I think of it as practice that will leave me stronger." }
  - { scale: practical-support, text: "I get a second opinion on what to do." }
  - { scale: distraction, text: "I do something enjoyable so that I can forget it for a while." }
  - { scale: active-coping, text: "I put off doing anything about it for as long as I can.", reverse: true }
  - { scale: faith, text: "I return to sacred words, music or places for strength." }
  - { scale: venting, text: "I groan, swear or grumble aloud to get it out of my system." }
  - { scale: planning, text: "I compare my options before choosing a way forward." }
  - { scale: denial, text: "When people raise the problem, I insist that there isn’t one." }
  - { scale: restraint, text: "I hold back my first reaction until a better moment comes." }
  - { scale: emotional-support, text: "I hide how hard it is, even from people who care about me.", reverse: true }
  - { scale: giving-up, text: "After a setback or two, I stop making any effort." }
  - { scale: prioritising, text: "I narrow my life down to that one thing until it is over." }
  - { scale: humour, text: "I use dark or silly humour to take the edge off." }
  - { scale: acceptance, text: "I make my peace with the parts that are beyond my control." }
  - { scale: reinterpretation, text: "I remind myself of past setbacks that led somewhere good." }
