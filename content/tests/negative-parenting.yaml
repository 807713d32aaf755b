id: negative-parenting
version: 1
revision: 1
title: "Negative parenting behaviour"
area: family_love
access: premium
icon: footsteps
minutes: 4
scoring: mean
lead: total
purpose: "Seven habits that loving parents slip into under strain, and a gentler thing to try in place of each."
audience: "Parents and carers who regularly look after a child aged 3 to 17."
instructions: "Keep one child in mind, and answer for what you did, hard days included. This is about your own parenting, not the way you were brought up. Every parent will recognise something here, and an honest answer is the most useful one."
recallPeriod: "last two months"
prompt: "In the last two months…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Very often"]

evidence:
  level: research-based
  model: "Dimensions of negative parenting · Parent & Forehand, 2017"
  measures: "How often you use harsh words, force or guilt, give way on limits, change the rules, lose track of your child’s day or protect them more than they need."
  origin: "We wrote these questions ourselves. Three scales follow Parent and Forehand’s model; the other four come from research on consistency, supervision, psychological control and overprotection. Combining all seven is our own choice."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. You are not compared with other parents, and the bands are descriptions, not tested cut-offs."
  limits:
    - "The test asks only about difficulties, so it leaves out most of what you do well."
    - "Parents tend to under-report these habits, and your child might answer differently."
    - "It cannot tell whether a child is safe. Any hitting or hurting matters, whatever the overall score."
    - "The right amount of supervision and help depends on a child’s age, needs and surroundings."
  sources:
    - citation: "Parent & Forehand (2017). The Multidimensional Assessment of Parenting Scale (MAPS): development and psychometric properties. Journal of Child and Family Studies, 26."
      url: "https://doi.org/10.1007/s10826-017-0741-5"
    - citation: "Barber (1996). Parental psychological control: revisiting a neglected construct. Child Development, 67, 3296–3319."
      url: "https://pubmed.ncbi.nlm.nih.gov/?term=Parental+psychological+control%3A+revisiting+a+neglected+construct"
    - citation: "Gershoff & Grogan-Kaylor (2016). Spanking and child outcomes: old controversies and new meta-analyses. Journal of Family Psychology, 30, 453–469."
      url: "https://doi.org/10.1037/fam0000191"

scales:
  - key: total
    name: "Parenting under strain"
    description: "How often the seven habits appear, taken together. One habit can matter even when this average is low."
    direction: higher-worse
    parts: [hostility, physical, lax, inconsistency, monitoring, guilt, overprotection]
    bands:
      - id: low
        from: 1
        label: "Strain seldom shows overall"
        meaning: "Taken together these habits are rare for you, though any one that stands out still deserves attention."
        motifs: [tree, wildflowers]
        insight:
          title: "Most days go without a storm"
          body: "Shoes get lost, someone sulks, and on the whole you handle it in a way you can live with. Nobody remarks on the times you kept your head. An average can hide one sore spot, so read the seven parts too, above all anything that involves hurting."
        action:
          title: "Work out what went right"
          body: "After a tricky moment that ended well, ask yourself what made it possible. Had you eaten, left early, given a warning? Those conditions are your own recipe, and worth knowing before a harder stretch comes along."
          goal: { title: "Note what helped me parent well", category: growth, perWeek: 2 }
      - id: middle
        from: 1.9
        label: "Strain shows on hard days"
        meaning: "Some of these habits take over when you are tired, rushed or worried."
        motifs: [reeds, stepping-stones]
        insight:
          title: "You are a different parent at six o’clock"
          body: "You know how you want to handle things, and on a slow Saturday you do. The slips gather in the same few places: leaving the house, ending screen time, the last hour before bed. That is encouraging, because a time of day is easier to change than a personality."
        action:
          title: "Rebuild the worst twenty minutes"
          body: "Take the part of the day that most often goes wrong and remove one pressure from it. Pack bags the night before, bring food forward, or leave your own messages until later. Keep the same change going all week."
          goal: { title: "Prepare for our hardest time of day", category: love, perWeek: 5 }
      - id: high
        from: 2.9
        label: "Parenting under heavy strain"
        meaning: "Several of these habits have become frequent, and you and your child both deserve more support."
        motifs: [cabin, lantern]
        insight:
          title: "Promising yourself a better tomorrow"
          body: "You may know the feeling of looking in on your child at night and resolving that tomorrow will be different, then losing it by breakfast. Resolve alone rarely beats exhaustion. It took honesty to answer as you did, and children respond to change at every age."
        action:
          title: "Get another adult on your side"
          body: "Tell your family doctor, a health visitor or someone at your child’s school that things are hard at home, and ask about a parenting programme. These teach practical skills to ordinary families. Keep in touch weekly until some help is in place."
          goal: { title: "Take a step towards parenting support", category: growth, perWeek: 1 }

  - key: hostility
    name: "Harsh words"
    description: "How often frustration comes out as shouting, snapping or remarks that wound."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Rarely snaps at home"
        meaning: "You usually manage to be cross without being cutting."
        motifs: [jetty, tree]
        insight:
          title: "The sentence you did not say"
          body: "The drink goes over, the sharp remark rises, and most times you fetch a cloth instead. Your child never sees that effort. What they get is a home where accidents can be owned up to, which will matter more as the accidents grow bigger."
        action:
          title: "Let them hear you calm down"
          body: "Make your self-control visible by saying it aloud: ‘I’m getting irritated, so I’m going to stand outside for a moment.’ Children of any age learn more from watching that than from being told to control their temper."
          goal: { title: "Calm down out loud near my child", category: love, perWeek: 2 }
      - id: middle
        from: 2.25
        label: "Snaps when stretched"
        meaning: "Your temper holds for a good while, then sometimes goes over something small."
        motifs: [reeds, waterfall]
        insight:
          title: "It was never about the sock"
          body: "You stay pleasant through the late start, the work email and the refused dinner, and then erupt over a sock on the stairs. You know that it was the tenth thing. Your child saw only the sock, which is why they look so surprised."
        action:
          title: "Go back and mend it"
          body: "Once you have cooled, offer a short apology with no ‘but’ in it: ‘I shouted, and that wasn’t fair on you.’ The sock can still be picked up afterwards. Saying sorry costs you none of your authority."
          goal: { title: "Clear the air with my child", category: love, perWeek: 1 }
      - id: high
        from: 3.25
        label: "Temper often spills over"
        meaning: "Shouting or hurtful words have become a regular part of life with your child."
        motifs: [jetty, lantern]
        insight:
          title: "Loud, then sorry, then loud again"
          body: "You hear a voice come out of you that you never meant to use, and the guilt afterwards leaves you with even less to give. Harsh words do hurt children, including the ones who shrug. A temper this close to the surface often belongs to someone badly short of rest or help."
        action:
          title: "Leave before the words do"
          body: "Learn your earliest sign, perhaps a hot face or a tight jaw. When it comes, check that your child is safe, say ‘I need two minutes’ and go and run cold water over your hands. If anger fills most days, tell your doctor."
          goal: { title: "Step away at the first sign of anger", category: mind, perWeek: 4 }

  - key: physical
    name: "Hitting and rough handling"
    description: "Whether you have hit, grabbed or otherwise hurt your child when angry or as a punishment."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Keeps hands gentle"
        meaning: "You reported no hitting or rough handling in the last two months."
        motifs: [swans, cabin]
        insight:
          title: "Safe even when you are furious"
          body: "Your child has probably pushed you to the edge lately, and you did not hurt them. That teaches something they will take into every later relationship: a person can be angry with you and your body is still safe. If you felt the urge and stopped, that counts too."
        action:
          title: "Know your way out in advance"
          body: "Anyone can be caught out by a bad enough day. Decide now where you would go to cool off and whom you would ring, then rehearse it during a minor annoyance, so that it is familiar if you ever need it."
          goal: { title: "Rehearse my cooling-off routine", category: mind, perWeek: 1 }
      - id: middle
        from: 1.25
        label: "Has been rough at times"
        meaning: "You have hit, hurt or roughly handled your child lately, and even once is worth acting on."
        motifs: [lantern, stepping-stones]
        support: child-harm
        insight:
          title: "A moment you probably still remember"
          body: "It may have been over in a second, and it took courage to record it here. Being hit or handled roughly frightens and can injure a child, even when it is rare and even from someone they love. It needs to stop, and with a plan and some support it can."
        action:
          title: "Hands down, step back"
          body: "Practise while calm: hands behind your back, one step away, and out of the room once your child is safe. Tell them that being hurt was not their fault. Then ring a parenting helpline or your doctor about what led up to it. A child who has been injured or shaken needs medical care straight away."
          goal: { title: "Practise stepping away when angry", category: mind, perWeek: 5 }
      - id: high
        from: 1.75
        label: "Needs help to keep hands safe"
        meaning: "Force has been used repeatedly or in several ways, and your child needs it to stop now."
        motifs: [lighthouse, cabin]
        support: child-harm
        insight:
          title: "This is too much to fix alone"
          body: "You may be overwhelmed, or doing what was once done to you. Neither puts you beyond help, and neither makes it safe. Hitting and shaking can cause serious harm, and no behaviour of a child’s deserves them. Parents do stop, most often after telling someone the truth, as you have begun to here."
        action:
          title: "Make the call today"
          body: "Ring a parenting or child welfare helpline, or your doctor, and say, ‘I have hurt my child and I want help to stop.’ Arrange for a trusted adult to take over when you are near the edge. If your child is injured, has been shaken or is in danger, call the emergency number now."
          goal: { title: "Get support to keep my child safe", category: growth, perWeek: 2 }

  - key: lax
    name: "Giving up on limits"
    description: "How often a limit gives way because holding it is too much of a fight."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Holds a limit"
        meaning: "When you say no, it generally stays no."
        motifs: [lighthouse, cairn]
        insight:
          title: "You can bear being unpopular"
          body: "You have stood through the wailing or the slammed door and kept to your answer. It is no fun at the time. The reward is that protests in your house tend to be shorter, since your child has little reason to think that a longer one would work."
        action:
          title: "Put some sympathy beside the no"
          body: "As you hold a limit, name what your child is missing: ‘You really wanted to stay, and it’s rotten to leave first.’ The decision stands. They just get to be disappointed with you next to them."
          goal: { title: "Pair a no with sympathy", category: love, perWeek: 3 }
      - id: middle
        from: 2.25
        label: "Can be worn down"
        meaning: "Your limits hold until persistence, an audience or tiredness tips them."
        motifs: [reeds, bridge]
        insight:
          title: "No, no, no, oh all right"
          body: "You hold out three times and give in on the fourth, usually in a shop or in the middle of a call. From your child’s side, the sensible conclusion is to always ask four times. An occasional win is enough to keep anybody trying."
        action:
          title: "Decide before you answer"
          body: "When a request comes, say ‘Let me think’ and check honestly whether you have the energy to see a refusal through. If you have not and it is harmless, give a cheerful yes straight away. Save no for when you mean it."
          goal: { title: "Think first, then keep to my answer", category: love, perWeek: 4 }
      - id: high
        from: 3.25
        label: "Gives way to keep the peace"
        meaning: "Avoiding a scene often wins over the limit you wanted to set."
        motifs: [stepping-stones, cabin]
        insight:
          title: "Peace now, with interest later"
          body: "You can see the whole battle before it starts, so you let the screen stay on and clear the plate yourself. It buys a quieter evening, and you may badly need one. Over time, though, the price rises, and you find yourself tiptoeing around your own child."
        action:
          title: "Hold a single line"
          body: "Choose just one limit and announce it at a calm time. Keep to it kindly, in the same few words, and let the other things wait. Expect louder protests for some days at first, and praise any move towards cooperation."
          goal: { title: "Keep to our one chosen limit", category: love, perWeek: 5 }

  - key: inconsistency
    name: "Shifting rules"
    description: "How far rules and consequences depend on your mood or the day."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Same rules every day"
        meaning: "Your child can usually predict how you will respond."
        motifs: [cairn, windmill]
        insight:
          title: "They could do your lines for you"
          body: "Your child can probably finish your sentences, with the voice. Take it as a compliment. Knowing what will happen means they need not study your face when you come through the door, and can spend that attention on being a child."
        action:
          title: "Check that a rule still fits"
          body: "Steady rules can be outgrown as quietly as shoes. Look at one of yours and ask whether it suits the age your child is now. If it needs loosening, announce the change, so that it reads as trust earned."
          goal: { title: "Review one house rule", category: love, perWeek: 1 }
      - id: middle
        from: 2.25
        label: "Rules bend with the day"
        meaning: "The main rules are stable, while smaller ones come and go with your energy."
        motifs: [reeds, windmill]
        insight:
          title: "The week-long ban that lasted until Tuesday"
          body: "In the heat of the moment you announce something large. Later it seems excessive, and inconvenient for you as well, so it quietly lapses. Your second thoughts are usually the sound ones. The trouble is only that your child heard the first."
        action:
          title: "Make consequences small enough to keep"
          body: "Have one modest consequence ready that is finished by bedtime, such as a toy or a game put away for an hour. Reach for that when you are cross. Something small that really happens teaches more than a grand threat."
          goal: { title: "Follow through on what I said", category: love, perWeek: 3 }
      - id: high
        from: 3.25
        label: "Rules are hard to predict"
        meaning: "The same behaviour often gets a very different response from one day to the next."
        motifs: [cairn, lantern]
        insight:
          title: "‘But you let me yesterday’"
          body: "When life is overloaded, every decision gets made from scratch with whatever energy is left. Your child then learns to read your mood, since the rule tells them so little. What looks like constant testing may be an honest attempt to find out where the edge is today."
        action:
          title: "Let the fridge remember"
          body: "Put up three rules, in pictures if your child is small, with what happens when each is kept or broken. Glance at them every morning. On a frayed day you can point to the paper and skip the deciding."
          goal: { title: "Go by our three posted rules", category: love, perWeek: 5 }

  - key: monitoring
    name: "Losing track"
    description: "How often you are unaware of what your child is doing, watching or going through."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Knows their child’s day"
        meaning: "You generally know where your child is, who with and what they are up to."
        motifs: [lighthouse, birds]
        insight:
          title: "You know the cast list"
          body: "You could say who is in favour this week and what is being watched on repeat. It seems like trivia until the day a name stops coming up, and you are the one who notices. Much of it you probably know because your child chooses to tell you."
        action:
          title: "Make telling you worth it"
          body: "When your child volunteers something you do not much like, let your first words be ‘I’m glad you told me.’ Unless someone is in danger, your opinion can wait an hour. That keeps the news coming as they grow."
          goal: { title: "Thank my child for telling me things", category: love, perWeek: 2 }
      - id: middle
        from: 2
        label: "Misses parts of a child’s day"
        meaning: "You know the outline of your child’s life, with some corners you seldom see."
        motifs: [path, heron]
        insight:
          title: "In the next room, and miles away"
          body: "You know the timetable and who is collecting whom. The gaps tend to be the quiet stretches, when a screen or a closed door gives you half an hour to get things done. You need that time. It is just easy to lose touch with what fills it."
        action:
          title: "Ask for the guided tour"
          body: "Sit down beside your child and have them show you what they are playing or watching. Be a beginner for ten minutes: who is that, what happens next, can other people talk to you on here?"
          goal: { title: "Join my child in what they are doing", category: love, perWeek: 2 }
      - id: high
        from: 3.25
        label: "Often out of the loop"
        meaning: "A good deal of your child’s day passes without your knowing much about it."
        motifs: [lantern, bridge]
        insight:
          title: "Hearing it from someone else"
          body: "A teacher or another parent mentions something, and it is the first you have heard of it. Long hours, other people to care for or your own low spirits can all open that gap. Children are safer when an adult knows where they are, and even teenagers who complain tend to notice being kept in mind."
        action:
          title: "Where, who with, until when"
          body: "Each morning, make sure you can answer those three for your child’s day, online time included. Young children need a responsible adult close by throughout. In the evening, follow up with one friendly question about how it went."
          goal: { title: "Know my child’s plan for the day", category: love, perWeek: 7 }

  - key: guilt
    name: "Guilt and coldness"
    description: "How often you steer your child through guilt, shame or withdrawn warmth. Researchers call this psychological control."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Warmth without strings"
        meaning: "You object to what your child does without putting your affection in doubt."
        motifs: [campfire, tree]
        insight:
          title: "In trouble, and still kissed goodnight"
          body: "In your home a child can lose a privilege and keep your warmth on the same evening. They are also allowed to feel things you find inconvenient. That leaves them free to think about what they did, because they are not busy winning you back."
        action:
          title: "Welcome a different opinion"
          body: "Find something your child sees differently from you, whether it is the best dinosaur or the voting age. Ask them to make their case and enjoy it openly. They learn that disagreeing with you is a safe thing to do."
          goal: { title: "Enjoy a difference with my child", category: love, perWeek: 1 }
      - id: middle
        from: 2
        label: "Sometimes leans on guilt"
        meaning: "When you feel unappreciated, a sigh or a chill can do the asking for you."
        motifs: [reeds, campfire]
        insight:
          title: "‘Never mind, I’ll do it myself’"
          body: "It slips out when you have given all day and nobody has noticed. The wish behind it is fair: you would like some help and some thanks. A child, though, mostly hears that they have made you unhappy, and is left guessing what would put it right."
        action:
          title: "Turn the sigh into a request"
          body: "When you feel a martyred remark on its way, work out what you want done and ask for just that: ‘Please put these on the table.’ Thank them when it happens, and leave your long day out of it."
          goal: { title: "Ask my child plainly, without guilt", category: love, perWeek: 4 }
      - id: high
        from: 3.25
        label: "Often leans on guilt"
        meaning: "Guilt, comparison or silence has become a common way of bringing your child into line."
        motifs: [lantern, campfire]
        insight:
          title: "A quiet house can be a loud message"
          body: "Going silent can feel more restrained than shouting, and it may be what you grew up with. It often works, too. But it works by making a child unsure of your love, and they may learn to hide whatever could disappoint you. Warmth that returns quickly begins to undo that."
        action:
          title: "Be the first to thaw"
          body: "However the day has gone, go to your child before they sleep and offer something warm, without waiting for an apology. After a clash, try ‘I didn’t like what happened, and I love you just the same.’"
          goal: { title: "End the day warmly with my child", category: love, perWeek: 7 }

  - key: overprotection
    name: "Overprotecting"
    description: "How often you shield your child from things they could manage at their age and ability."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Lets a child have a go"
        meaning: "You leave room for your child to try, struggle and find out."
        motifs: [boat, birds]
        insight:
          title: "You can watch it being done badly"
          body: "The sandwich is a ruin and the outfit is a surprise, and you let both stand. Each time, your child collects a little proof that they can manage. They also learn from your unworried face that a mistake is something a person gets over."
        action:
          title: "Show them where the help is"
          body: "Capable children sometimes conclude that they are meant to cope with everything. As yours takes on something new, mention that you are nearby if wanted. Afterwards, ask which part was hardest, as well as whether it worked."
          goal: { title: "Ask my child what was hardest", category: love, perWeek: 2 }
      - id: middle
        from: 2.25
        label: "Steps in a little early"
        meaning: "You believe in independence, and take over when time is short or tears are close."
        motifs: [stepping-stones, swans]
        insight:
          title: "It is quicker if you do it"
          body: "The zip, the forgotten kit, the awkward message to a teacher: your hands are on it before you have decided to help. Each rescue makes sense that morning. Added up, they can leave your child with little practice at the part just before it comes right."
        action:
          title: "Count slowly to twenty"
          body: "When your child is struggling with something safe, keep your hands busy and count in your head. If they are still stuck at the end, offer the smallest hint that would get them moving, and let them finish."
          goal: { title: "Wait before helping my child", category: love, perWeek: 4 }
      - id: high
        from: 3.5
        label: "Shields from every bump"
        meaning: "Worry often leads you to clear your child’s path or keep them off it."
        motifs: [cabin, stepping-stones]
        insight:
          title: "You see the fall before the climb"
          body: "Where others see a party or a school trip, you see everything that could go wrong, and preventing it feels like love because it is. Some children do need extra care. Still, a child who is always spared may decide that the world is too much for them."
        action:
          title: "Hand over one small freedom"
          body: "Ask your child what they would like to try without you, and agree on a version that is safe for their age and needs. Plan something to occupy yourself meanwhile. Your nerves will probably be the harder half of the exercise."
          goal: { title: "Let my child try something unaided", category: love, perWeek: 1 }

items:
  - { scale: lax, text: "My no turned into a yes after enough pestering." }
  - { scale: overprotection, text: "I took over a task that my child could have managed." }
  - { scale: hostility, text: "I snapped at my child because of stress that had nothing to do with them." }
  - { scale: monitoring, text: "I knew who my child had spent their day with.", reverse: true }
  - { scale: inconsistency, text: "I laughed something off one day and told my child off for it another." }
  - { scale: guilt, text: "I listed all I do for my child so that they would feel bad." }
  - { scale: physical, text: "I grabbed, dragged or pushed my child in anger.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: overprotection, text: "My own nerves kept my child from an activity they were ready for." }
  - { scale: lax, text: "I kept to a limit even though my child made a fuss.", reverse: true }
  - { scale: monitoring, text: "I had little idea what my child was watching or playing." }
  - { scale: hostility, text: "A small mishap of my child’s set me off shouting." }
  - { scale: inconsistency, text: "A ban I had announced was forgotten within a day or two." }
  - { scale: physical, text: "A clash ended with me smacking or hitting my child.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: guilt, text: "I held back a hug or a goodnight to show my child I was displeased." }
  - { scale: lax, text: "I pretended not to see bad behaviour to spare myself a battle." }
  - { scale: overprotection, text: "I let my child work through an ordinary setback by themselves.", reverse: true }
  - { scale: hostility, text: "In a temper, I said something to my child that was meant to sting." }
  - { scale: inconsistency, text: "Our rules stayed the same however tired I was.", reverse: true }
  - { scale: monitoring, text: "I found out late about something important in my child’s life." }
  - { scale: physical, text: "I shook my child, or handled them hard enough to leave a mark.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: guilt, text: "I held up another child as an example to shame mine into behaving." }
  - { scale: overprotection, text: "I fixed things behind the scenes to spare my child a small disappointment." }
  - { scale: lax, text: "I dropped a reasonable request because my child ignored it." }
  - { scale: hostility, text: "I carried on ranting after my child had got the point." }
  - { scale: monitoring, text: "I went longer without checking on my child than is wise at their age." }
  - { scale: physical, text: "I caused my child physical pain to teach them a lesson.", support: { topic: child-harm, answers: [2, 3, 4, 5] } }
  - { scale: inconsistency, text: "I made up a new rule on the spot because I was irritated." }
  - { scale: guilt, text: "I acted hurt so that my child would change their mind." }
